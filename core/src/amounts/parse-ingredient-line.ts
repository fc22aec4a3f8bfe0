import { normalizeUnit } from './normalize-unit.ts';
import { parseQuantity } from './parse-quantity.ts';
import { isKnownUnit } from './units.ts';

const LEADING_AMOUNT = /^([\d¼-¾⅐-⅞][\d¼-¾⅐-⅞.,/ ]*)(\p{L}+\.?)(.*)$/u;

/** Splits a line such as "2 cups flour" or "3 eggs". Returns null when it starts with no amount. */
export function parseIngredientLine(
  line: string,
): { quantity: number | null; unit: string | null; name: string } | null {
  const [, amountText, firstWord = '', rest = ''] = LEADING_AMOUNT.exec(line) ?? [];
  if (!amountText) return null;
  const amount = parseQuantity(amountText);
  if (!amount.isValid) return null;

  const unit = normalizeUnit(firstWord);
  if (isKnownUnit(unit) && rest.startsWith(' ')) {
    return { quantity: amount.quantity, unit, name: rest.trim() };
  }
  // "7up" is a name.
  return amountText.endsWith(' ')
    ? { quantity: amount.quantity, unit: null, name: firstWord + rest }
    : null;
}
