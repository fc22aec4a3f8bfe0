import { type Ingredient, isKnownUnit, normalizeUnit, type Unit } from '@tamarindo/core';

import { findNumbers } from './find-numbers.ts';
import { tokenizeText } from './tokenize.ts';

/** Lets 0.33 stand for a third. */
const QUANTITY_TOLERANCE = 0.01;
/** The longest unit, "ミリリットル", has six tokens. */
const UNIT_TOKEN_COUNTS = [1, 2, 3, 4, 5, 6];
/** A count implies these units: "3 garlic" states three cloves. */
const IMPLIED_UNITS: Unit[] = ['clove', 'slice', 'sprig', 'stalk', 'sheet'];
/** Words for a spoon of either size, where the model's reading of the size is accepted. */
const SPOON_WORDS = 't spoon spoons cuillère cuillères colher colheres 勺 匙 술 푼 숟'.split(' ');
const SHORTHAND_BY_UNIT: Partial<Record<Unit, string[]>> = {
  g: ['gm', 'gms'],
  cup: ['c'],
  tbsp: [...SPOON_WORDS, 'tb', 'tbl', 'tblsp', 'cs', 'cas', 'càs'],
  tsp: [...SPOON_WORDS, 'ts', 'cc', 'cac', 'càc', 'cdita', 'cditas'],
};

function statesQuantity(tokens: string[], quantity: number): boolean {
  // One amount can take two numbers: "a cup and a half" adds them, "2 x 400 g" multiplies them.
  const readings = findNumbers(tokens).flatMap((number, index, numbers) => {
    const nextNumber = numbers[index + 1];
    return nextNumber === undefined ? [number] : [number, number + nextNumber, number * nextNumber];
  });
  return readings.some((reading) => Math.abs(reading - quantity) <= QUANTITY_TOLERANCE);
}

function statesUnit(tokens: string[], unit: string | null): boolean {
  if (!isKnownUnit(unit) || IMPLIED_UNITS.includes(unit)) return true;
  return tokens.some(
    (token, index) =>
      SHORTHAND_BY_UNIT[unit]?.includes(token) ||
      UNIT_TOKEN_COUNTS.some(
        (tokenCount) => normalizeUnit(tokens.slice(index, index + tokenCount).join(' ')) === unit,
      ),
  );
}

/** True if `quote` holds the quantity and its unit. "A splash of cream" does not state 1 tbsp. */
export function isAmountStated(
  quote: string,
  { quantity, unit }: Pick<Ingredient, 'quantity' | 'unit'>,
): boolean {
  if (quantity === null) return true;
  const tokens = tokenizeText(quote);
  return statesQuantity(tokens, quantity) && statesUnit(tokens, unit);
}
