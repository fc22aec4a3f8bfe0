export { getDeviceLanguage, getDeviceRegion, getDeviceTimeZone } from './device-locale';
export { formatClock, formatDuration, formatDurationParts } from './format-time';
export { applyLanguage } from './i18n';
export { joinFacts } from './join-facts';
export { LANGUAGE_NAMES } from './language-names';
