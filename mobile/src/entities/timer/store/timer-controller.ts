import { LIMITS } from '@tamarindo/core';
import { z } from 'zod';

import type { TimerAlertLabel, TimerAlerts } from '@/modules/timer-alerts/timer-alerts';
import { createSerialTask } from '@/shared/async/serial-task';
import { createPersistedStore } from '@/shared/storage';

import {
  extendTimer,
  isTimerDue,
  pauseTimer,
  resumeTimer,
  runTimer,
  type Timer,
  type TimerDetails,
  timerSchema,
} from '../model/timer';

interface TimerDependencies {
  getAlerts(): Pick<TimerAlerts, 'schedule' | 'cancel' | 'listPending' | 'getPermission'>;
  buildLabel(timer: Timer): TimerAlertLabel;
  getTime(): number;
}

/** Owns the timers, and keeps exactly one pending alert for each running one. */
export class TimerController {
  readonly store = createPersistedStore('timers', z.object({ timers: z.array(timerSchema) }), {
    timers: [],
  });
  private mustRescheduleAll = false;

  constructor(private readonly dependencies: TimerDependencies) {}

  private get timers(): Timer[] {
    return this.store.getState().timers;
  }

  /** Resolves to false at the timer limit. A step whose timer is active keeps that timer. */
  async start(details: TimerDetails): Promise<boolean> {
    const stepTimer = this.timers.find(
      ({ recipeId, stepId }) => recipeId === details.recipeId && stepId === details.stepId,
    );
    if (stepTimer && stepTimer.state !== 'done') return true;
    const timer = runTimer(details, details.durationSec, this.dependencies.getTime());
    return this.setTimers([...this.timers.filter((other) => other !== stepTimer), timer]);
  }

  async pause(timerId: string): Promise<void> {
    await this.updateTimer(timerId, pauseTimer);
  }

  async resume(timerId: string): Promise<void> {
    await this.updateTimer(timerId, resumeTimer);
  }

  /** Resolves to false when restarting a finished timer would exceed the timer limit. */
  extend(timerId: string, extraSec: number): Promise<boolean> {
    return this.updateTimer(timerId, (timer, now) => extendTimer(timer, extraSec, now));
  }

  /** Cancels an active timer, or dismisses a finished one together with its delivered alert. */
  async remove(timerId: string): Promise<void> {
    await this.setTimers(this.timers.filter(({ id }) => id !== timerId));
    await this.dependencies.getAlerts().cancel(timerId);
  }

  async removeAll(): Promise<void> {
    await Promise.all(this.timers.map(({ id }) => this.remove(id)));
  }

  /** Marks the timers whose time has passed as done, and returns them. */
  finishDueTimers(): Timer[] {
    const dueTimers = this.timers.filter((timer) => isTimerDue(timer, this.dependencies.getTime()));
    if (dueTimers.length > 0) {
      void this.setTimers(
        this.timers.map((timer) =>
          dueTimers.includes(timer) ? { ...timer, state: 'done' } : timer,
        ),
      );
    }
    return dueTimers;
  }

  /** Schedules every alert again. Android can drop alarms, or make them exact, without notice. */
  rescheduleAlerts(): Promise<void> {
    this.mustRescheduleAll = true;
    return this.reconcileAlerts();
  }

  private updateTimer(
    timerId: string,
    update: (timer: Timer, now: number) => Timer,
  ): Promise<boolean> {
    const now = this.dependencies.getTime();
    return this.setTimers(
      this.timers.map((timer) => (timer.id === timerId ? update(timer, now) : timer)),
    );
  }

  private async setTimers(timers: Timer[]): Promise<boolean> {
    if (timers.filter(({ state }) => state !== 'done').length > LIMITS.activeTimerCount) {
      return false;
    }
    // The alert is still scheduled when the disk is full.
    await this.store.update({ timers }).finally(this.reconcileAlerts);
    return true;
  }

  private readonly reconcileAlerts = createSerialTask(async () => {
    const { getAlerts, buildLabel, getTime } = this.dependencies;
    const mustRescheduleAll = this.mustRescheduleAll;
    this.mustRescheduleAll = false;
    const [pendingAlerts, permission] = await Promise.all([
      getAlerts().listPending(),
      getAlerts().getPermission(),
    ]);
    const { timers } = this;

    // The alert of a finished timer is due, and cancelling it would race with its delivery.
    for (const alert of pendingAlerts) {
      const isNeeded = timers.some(({ id, state }) => id === alert.id && state !== 'paused');
      if (!isNeeded) await getAlerts().cancel(alert.id);
    }
    // iOS rejects a request made without permission.
    if (permission !== 'granted') return;
    for (const timer of timers.filter(({ state }) => state === 'running')) {
      const isScheduled = pendingAlerts.some(
        ({ id, endsAt }) => id === timer.id && endsAt === timer.endsAt,
      );
      if ((mustRescheduleAll || !isScheduled) && !isTimerDue(timer, getTime())) {
        await getAlerts().schedule(timer.id, timer.endsAt, buildLabel(timer));
      }
    }
  });
}
