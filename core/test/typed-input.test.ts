import { describe, expect, test } from 'vitest';

import { emailSchema, parsePantryItems, promptSchema, signInCodeSchema } from '../src/index.ts';

describe('parsePantryItems', () => {
  test.each([
    'eggs, spinach, feta',
    'eggs; spinach; feta.',
    'Shopping list:\neggs\nspinach\nfeta',
    'eggs\r\nspinach\nfeta\n',
    '• eggs • spinach • feta',
    '- eggs\n* spinach\n- [x] feta',
    '1. eggs\n2) spinach\n3. feta',
    'eggs、spinach，feta',
    'eggs,, spinach, Eggs, , feta',
  ])('splits %j into three items', (text) => {
    expect(parsePantryItems([text])).toEqual(['eggs', 'spinach', 'feta']);
  });

  test('keeps a comma inside brackets', () => {
    expect(parsePantryItems(['spinach (fresh, washed), feta'])).toEqual([
      'spinach (fresh, washed)',
      'feta',
    ]);
  });

  test('keeps a decimal comma', () => {
    expect(parsePantryItems(['1,5 kg Kartoffeln, Eier'])).toEqual(['1,5 kg Kartoffeln', 'Eier']);
  });
});

describe('promptSchema', () => {
  test.each(['🍋', '👩🏽‍🍳', '鮭'])('accepts 500 times %s', (character) => {
    expect(promptSchema.safeParse(character.repeat(500)).success).toBe(true);
  });

  test.each([
    ['501 characters', '🍋'.repeat(501)],
    ['only spaces', ' \u3000\n'],
    ['one character padded with combining marks', `a${'\u0301'.repeat(10_000)}`],
  ])('refuses %s', (_, prompt) => {
    expect(promptSchema.safeParse(prompt).success).toBe(false);
  });

  test('drops characters that PostgreSQL cannot store', () => {
    expect(promptSchema.parse('so\0up \ud83c🍋')).toBe('soup 🍋');
  });
});

test.each([' Cook@Example.com ', 'cook @example.com', 'ｃｏｏｋ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'the address %j is normalised',
  (email) => {
    expect(emailSchema.parse(email)).toBe('cook@example.com');
  },
);

test.each(['012 345', '012-345', '０１２３４５'])('the typed code %j is normalised', (code) => {
  expect(signInCodeSchema.parse(code)).toBe('012345');
});
