import { LIMITS } from '../common/limits.ts';

export type ParsedQuantity =
  | { isValid: true; quantity: number | null }
  | { isValid: false; problem: 'not_a_number' | 'ambiguous' | 'out_of_range' };

const FRACTION_GLYPH = /[¼-¾⅐-⅞]/g;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const DECIMAL = /^(?:\d+[.,]?|\d*[.,]\d+)$/;
/** "1,500" is one and a half in German, and fifteen hundred in English. */
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

function readNumber(text: string): number {
  const [, whole = 0, numerator, denominator] = FRACTION.exec(text) ?? [];
  if (numerator) return Number(whole) + Number(numerator) / Number(denominator);
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Reads a typed amount such as "1,5", "1.5", "1 1/2" or "1½". Empty text means no amount. */
export function parseQuantity(typedText: string): ParsedQuantity {
  // NFKC expands "½" to "1⁄2", so "1½" needs a space first.
  const text = typedText.replace(FRACTION_GLYPH, ' $&').normalize('NFKC').trim();
  if (text === '') return { isValid: true, quantity: null };
  if (AMBIGUOUS_DECIMAL.test(text)) return { isValid: false, problem: 'ambiguous' };

  const quantity = readNumber(text);
  if (Number.isNaN(quantity)) return { isValid: false, problem: 'not_a_number' };
  if (quantity <= 0 || quantity > LIMITS.quantity) {
    return { isValid: false, problem: 'out_of_range' };
  }
  return { isValid: true, quantity };
}
