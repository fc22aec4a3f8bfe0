export { ChosenThemeProvider } from './components/chosen-theme-provider';
export {
  adoptAccountSettings,
  changeSettings,
  detachAccountSettings,
  getSettings,
  settingsStore,
  useSettings,
} from './store/settings-store';
