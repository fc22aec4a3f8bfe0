import { getTotalMinutes } from '@tamarindo/core';

import { createFault, type Fault } from '../fault.ts';
import type { WrittenRecipe, WrittenStep } from '../written-recipe.ts';

/** Steps can overlap, so their timers may add up to more than the total time. */
const MAX_OVERLAP_FACTOR = 2;
/** "3 minutes a side" may have a timer for both sides. */
const MAX_REPEAT_COUNT = 2;

const NUMBER = String.raw`(?<!\d)\d{1,4}(?:[.,]\d{1,2})?`;
const RANGE_SEPARATOR = String.raw`\s*(?:[-–—~〜]|to|or|and|bis|oder|ou|[aàeoy]|から|到|至)\s*`;

/** Captures a number or both ends of a range in front of one of `unitPattern`'s spellings. */
function createDurationPattern(unitPattern: string): RegExp {
  const range = `(?:(${NUMBER})${RANGE_SEPARATOR})?(${NUMBER})`;
  return new RegExp(String.raw`${range}\s*(?:${unitPattern})(?![a-z])`, 'giu');
}

const TIME_UNITS = [
  { unitSec: 1, pattern: createDurationPattern('se[ckg](?:s|[ou]nd[a-z]*)?|秒|초') },
  { unitSec: 60, pattern: createDurationPattern('min(?:s|ut[a-z]*)?|分|분') },
  {
    unitSec: 3600,
    pattern: createDurationPattern(
      'h|hrs?|hours?|horas?|heures?|stunden?|or[ae]|時間|시간|个?小时',
    ),
  },
];

function findStatedDurationsSec(text: string): number[] {
  return TIME_UNITS.flatMap(({ unitSec, pattern }) =>
    [...text.matchAll(pattern)]
      .flatMap((match) => match.slice(1).filter(Boolean))
      .map((number) => Number(number.replace(',', '.')) * unitSec),
  );
}

function checkStepTimer({ id, text, durationSec }: WrittenStep): Fault[] {
  const foldedText = text.normalize('NFKC');
  const statedDurationsSec = findStatedDurationsSec(foldedText);
  const hasFraction = /\d[/⁄]\d/.test(foldedText);
  if (durationSec === null || statedDurationsSec.length === 0 || hasFraction) return [];

  const maxSec = statedDurationsSec.reduce((sum, seconds) => sum + seconds) * MAX_REPEAT_COUNT;
  if (durationSec >= Math.min(...statedDurationsSec) && durationSec <= maxSec) return [];
  const message = `Step "${id}" has a timer of ${durationSec} seconds, which is not the time in its text.`;
  return [createFault('minor', 'timer_mismatch', message)];
}

function checkTotalTime(recipe: WrittenRecipe): Fault[] {
  const timerMinutes = recipe.steps.map((step) => (step.durationSec ?? 0) / 60);
  const sumMinutes = timerMinutes.reduce((sum, minutes) => sum + minutes, 0);
  const totalMinutes = getTotalMinutes(recipe);
  if (Math.max(...timerMinutes, sumMinutes / MAX_OVERLAP_FACTOR) <= totalMinutes) return [];
  const message = `The timers add up to ${Math.ceil(sumMinutes)} minutes, but prepMin plus cookMin is ${totalMinutes}.`;
  return [createFault('minor', 'timers_exceed_total', message)];
}

export function checkTimers(recipe: WrittenRecipe): Fault[] {
  return [...recipe.steps.flatMap(checkStepTimer), ...checkTotalTime(recipe)];
}
