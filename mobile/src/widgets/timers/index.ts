export { AlertBanner } from './alert-banner';
export { CountdownPill } from './countdown-pill';
export { StepTimerPill, useTimerForStep } from './step-timer-pill';
export { TimerCard } from './timer-card';
export { TimerPill, TimersButton } from './timer-pill';
export { openTimersSheet, TimersSheet } from './timers-sheet';
