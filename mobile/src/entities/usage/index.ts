export { trackUncaughtErrors } from './model/uncaught-errors';
export { sendUsageEvents, trackCrash, trackEvent, usageStore } from './store/usage-store';
