export { TimerRinger } from './timer-ringer';
