import { z } from 'zod';

export const timerSchema = z.object({
  /** Also identifies the timer's notification. */
  id: z.string(),
  recipeId: z.string(),
  stepId: z.string(),
  // The texts are copies, so that a timer outlives an edit or the deletion of its recipe.
  recipeTitle: z.string(),
  stepNumber: z.number(),
  label: z.string().nullable(),
  durationSec: z.number(),
  /** Epoch milliseconds. Not meaningful while paused. */
  endsAt: z.number(),
  /** What was left at the last pause. */
  remainingSec: z.number(),
  /** A cancelled timer is removed from the list. */
  state: z.enum(['running', 'paused', 'done']),
});
export type Timer = z.infer<typeof timerSchema>;

export type TimerDetails = Omit<Timer, 'endsAt' | 'remainingSec' | 'state'>;

export function getRemainingSeconds(timer: Timer, now: number): number {
  if (timer.state === 'paused') return timer.remainingSec;
  return timer.state === 'done' ? 0 : Math.max((timer.endsAt - now) / 1000, 0);
}

export function runTimer(timer: TimerDetails, remainingSec: number, now: number): Timer {
  return {
    ...timer,
    state: 'running',
    remainingSec,
    endsAt: now + Math.round(remainingSec * 1000),
  };
}

export function isTimerDue(timer: Timer, now: number): boolean {
  return timer.state === 'running' && timer.endsAt <= now;
}

export function pauseTimer(timer: Timer, now: number): Timer {
  if (timer.state !== 'running' || isTimerDue(timer, now)) return timer;
  return { ...timer, state: 'paused', remainingSec: getRemainingSeconds(timer, now) };
}

export function resumeTimer(timer: Timer, now: number): Timer {
  return timer.state === 'paused' ? runTimer(timer, timer.remainingSec, now) : timer;
}

/** Adds `extraSec`. A paused timer stays paused, and a finished one runs again. */
export function extendTimer(timer: Timer, extraSec: number, now: number): Timer {
  const remainingSec = getRemainingSeconds(timer, now) + extraSec;
  const extendedTimer = { ...timer, remainingSec, durationSec: timer.durationSec + extraSec };
  return timer.state === 'paused' ? extendedTimer : runTimer(extendedTimer, remainingSec, now);
}

const STATE_URGENCY = { done: 0, running: 1, paused: 2 };

/** Finished timers first, then running ones by their end, then paused ones. */
export function sortByUrgency(timers: Timer[]): Timer[] {
  return [...timers].sort(
    (left, right) =>
      STATE_URGENCY[left.state] - STATE_URGENCY[right.state] || left.endsAt - right.endsAt,
  );
}
