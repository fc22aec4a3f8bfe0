export { listAppNames, MAX_SPOKEN_RECIPE_COUNT, VOICE_CATALOGUE } from './catalogue';
export { getVoiceGuide } from './voice-guide';
export {
  type CreateAction,
  SHORTCUT_ACTIONS,
  type ShortcutAction,
  type VoiceAction,
  type VoiceLocale,
} from './voice-locale';
