import fc from 'fast-check';

import { getRemainingSeconds } from '@/entities/timer/model/timer';
import { TimerController } from '@/entities/timer/store/timer-controller';

import { createMemoryAlerts } from '../support/memory-services';
import { createMemoryStorage } from '../support/memory-storage';

let now, storage, timerAlerts, controller;

async function restartApp(alerts = timerAlerts) {
  controller = new TimerController({
    getAlerts: () => alerts,
    buildLabel: () => ({}),
    getTime: () => now,
  });
  await controller.store.open(storage);
}

function startTimer(id, durationSec = 420, stepId = id) {
  return controller.start({
    id,
    stepId,
    durationSec,
    recipeId: 'recipe',
    recipeTitle: 'Rice',
    stepNumber: 1,
    label: null,
  });
}

function getTimers() {
  return controller.store.getState().timers;
}

async function resetPhone() {
  now = 0;
  storage = createMemoryStorage();
  timerAlerts = createMemoryAlerts();
  await restartApp();
}

beforeEach(resetPhone);

test('a 420 s timer has 120 s left and one alert when the app reopens after 300 s', async () => {
  await startTimer('a');
  now = 300_000;

  await restartApp();
  await controller.rescheduleAlerts();

  expect(getRemainingSeconds(getTimers()[0], now)).toBe(120);
  expect(await timerAlerts.listPending()).toEqual([{ id: 'a', endsAt: 420_000 }]);
});

test('pause cancels the alert and stores what is left', async () => {
  await startTimer('a');
  now = 20_000;

  await controller.pause('a');

  expect(getTimers()).toMatchObject([{ state: 'paused', remainingSec: 400 }]);
  expect(await timerAlerts.listPending()).toEqual([]);
});

test('resume schedules the alert for what was left', async () => {
  await startTimer('a');
  await controller.pause('a');
  now = 100_000;

  await controller.resume('a');

  expect(await timerAlerts.listPending()).toEqual([{ id: 'a', endsAt: 520_000 }]);
});

test('one more minute restarts a finished timer from now', async () => {
  await startTimer('a');
  now = 900_000;
  controller.finishDueTimers();

  await controller.extend('a', 60);

  expect(getTimers()).toMatchObject([{ state: 'running', endsAt: 960_000 }]);
});

test('the timer is stored even when its alert cannot be scheduled', async () => {
  timerAlerts.schedule.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(startTimer('a')).rejects.toThrow('Scheduling failed');

  await restartApp();

  expect(getTimers()).toMatchObject([{ endsAt: 420_000 }]);
});

test('an alert is scheduled only once permission is granted', async () => {
  timerAlerts.getPermission.mockResolvedValueOnce('undetermined');
  await startTimer('a');
  expect(timerAlerts.schedule).not.toHaveBeenCalled();

  await controller.rescheduleAlerts();

  expect(await timerAlerts.listPending()).toEqual([{ id: 'a', endsAt: 420_000 }]);
});

test('a double tap starts one timer', async () => {
  await Promise.all([startTimer('a', 60, 'step'), startTimer('b', 60, 'step')]);

  expect(getTimers()).toHaveLength(1);
});

test('the eleventh timer is refused', async () => {
  const results = await Promise.all(
    Array.from({ length: 11 }, (_, index) => startTimer(`timer-${index}`)),
  );

  expect(results).toEqual([...Array(10).fill(true), false]);
});

test('each running timer has exactly one alert, at its endsAt, after any sequence of taps', async () => {
  const commandArbitrary = fc.record({
    name: fc.constantFrom(
      'start',
      'start',
      'pause',
      'resume',
      'extend',
      'cancel',
      'advanceTime',
      'restart',
    ),
    timerIndex: fc.nat(12),
    seconds: fc.integer({ min: 1, max: 300 }),
    /** How many alert calls complete before the next command: 0 is a quick repeated tap. */
    completedCallCount: fc.nat(3),
  });

  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
    async (scheduler, commands) => {
      await resetPhone();
      const delayCall =
        (call) =>
        (...args) =>
          scheduler.schedule(Promise.resolve()).then(() => call(...args));
      const slowAlerts = {
        schedule: delayCall(timerAlerts.schedule),
        cancel: delayCall(timerAlerts.cancel),
        listPending: delayCall(timerAlerts.listPending),
        getPermission: timerAlerts.getPermission,
      };
      await restartApp(slowAlerts);

      for (const [
        commandIndex,
        { name, timerIndex, seconds, completedCallCount },
      ] of commands.entries()) {
        const timerId = getTimers()[timerIndex % getTimers().length]?.id;
        if (name === 'start') {
          void startTimer(`timer-${commandIndex}`, seconds, `step-${timerIndex}`);
        }
        if (name === 'pause') void controller.pause(timerId);
        if (name === 'resume') void controller.resume(timerId);
        if (name === 'extend') void controller.extend(timerId, 60);
        if (name === 'cancel') void controller.remove(timerId);
        if (name === 'advanceTime') now += seconds * 1000;
        if (name === 'restart') {
          await scheduler.waitIdle();
          await restartApp(slowAlerts);
          void controller.rescheduleAlerts();
        }
        controller.finishDueTimers();
        await scheduler.waitNext(Math.min(completedCallCount, scheduler.count()));
      }
      await scheduler.waitIdle();

      // The phone has delivered the alerts that are due.
      for (const { id, endsAt } of timerAlerts.alerts.values()) {
        if (endsAt <= now) timerAlerts.alerts.delete(id);
      }
      const runningTimers = getTimers().filter(({ state }) => state === 'running');
      expect(timerAlerts.alerts).toEqual(
        new Map(runningTimers.map(({ id, endsAt }) => [id, { id, endsAt }])),
      );
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 300 });
});
