export { listAppNames, VOICE_CATALOGUE } from './catalogue';
export { getVoiceGuide } from './voice-guide';
export {
  CREATE_ACTIONS,
  type CreateAction,
  SHORTCUT_ACTIONS,
  type ShortcutAction,
  type VoiceAction,
  type VoiceLocale,
} from './voice-locale';
