import { parseQuantity } from '@tamarindo/core';

import { splitCompoundNumber, VALUE_BY_NUMBER_WORD } from './number-words.ts';

function parseDigits(token: string): number[] {
  const parsed = parseQuantity(token);
  if (parsed.isValid) return parsed.quantity === null ? [] : [parsed.quantity];
  // "1,500" has two readings.
  return parsed.problem === 'ambiguous'
    ? [Number(token.replace(',', '.')), Number(token.replace(/[.,]/, ''))]
    : [];
}

/** Evaluates adjacent number words: "two hundred" and "three quarters" multiply, "fifty five" adds. */
function combineWordValues(values: number[]): number {
  let total = 0;
  let term = 0;
  for (const value of values) {
    if (term > 0 && (value > term || value < 1)) {
      term *= value;
    } else {
      total += term;
      term = value;
    }
  }
  return total + term;
}

/** Returns the numbers that `tokens` hold as digits or as words, in order. */
export function findNumbers(tokens: string[]): number[] {
  const numbers: number[] = [];
  let wordValues: number[] = [];
  // The empty token ends a number at the end of the text.
  for (const token of [...tokens.flatMap(splitCompoundNumber), '']) {
    const value = VALUE_BY_NUMBER_WORD.get(token);
    if (value !== undefined) {
      wordValues.push(value);
      continue;
    }
    if (wordValues.length > 0) numbers.push(combineWordValues(wordValues));
    wordValues = [];
    numbers.push(...parseDigits(token));
  }
  return numbers;
}
