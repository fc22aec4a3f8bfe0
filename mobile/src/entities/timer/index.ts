export { useAlertStatus } from './hooks/use-alert-status';
export { useRemainingSeconds } from './hooks/use-remaining-seconds';
export { formatTimerTitle } from './model/alert-label';
export { sortByUrgency, type Timer } from './model/timer';
export {
  addMinuteToTimer,
  requestAlertPermission,
  startStepTimer,
  timerController,
  useTimers,
} from './store/app-timers';
