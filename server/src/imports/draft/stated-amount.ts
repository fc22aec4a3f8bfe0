import { type Ingredient, isKnownUnit, type Unit } from '@tamarindo/core';

import { normalizeUnit } from '../../writer/index.ts';
import { findNumbers } from './find-numbers.ts';
import { tokenizeText } from './tokenize.ts';

/** Lets 0.33 stand for a third. */
const QUANTITY_TOLERANCE = 0.01;
/** The longest unit, "ミリリットル", has six tokens. */
const UNIT_TOKEN_COUNTS = [1, 2, 3, 4, 5, 6];
/** A count implies these units: "3 garlic" states three cloves. */
const IMPLIED_UNITS: Unit[] = ['clove', 'slice', 'sprig', 'stalk', 'sheet'];
/** Creators' shorthand. Most of it can mean several units, so the model's reading is accepted. */
// prettier-ignore
const UNIT_SHORTHAND = new Set([
  't', 'c', 'tb', 'tbl', 'tblsp', 'ts', 'cs', 'cc', 'cas', 'càs', 'cac', 'càc', 'cdita', 'cditas',
  'gm', 'gms', 'spoon', 'spoons', 'cuillère', 'cuillères', 'colher', 'colheres', '勺', '匙', '술',
  '푼', '숟',
]);

function statesQuantity(tokens: string[], quantity: number): boolean {
  const numbers = findNumbers(tokens);
  // "A cup and a half" and "two hundred and fifty" each hold two numbers.
  const sums = numbers.map((number, index) => number + (numbers[index + 1] ?? 0));
  return [...numbers, ...sums].some((number) => Math.abs(number - quantity) <= QUANTITY_TOLERANCE);
}

function statesUnit(tokens: string[], unit: string | null): boolean {
  if (!isKnownUnit(unit) || IMPLIED_UNITS.includes(unit)) return true;
  return tokens.some(
    (token, index) =>
      UNIT_SHORTHAND.has(token) ||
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
