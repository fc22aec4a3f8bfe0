export { LanguageSheet } from './language-sheet';
export { ThemePicker } from './theme-picker';
