import {
  createTextSchema,
  isKnownUnit,
  LIMITS,
  normalizeUnit,
  parseQuantity,
  UNITS,
} from '@tamarindo/core';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createOptionalTextField(
  limit: number,
  t: TFunction,
): z.ZodType<string | null, string> {
  return z.string().transform((text, context) => {
    const result = createTextSchema(limit).safeParse(text);
    if (!result.success) context.addIssue(t('common.tooLong', { limit }));
    return result.data || null;
  });
}

export function createRequiredTextField(limit: number, t: TFunction): z.ZodType<string, string> {
  return createOptionalTextField(limit, t).pipe(z.string(t('forms.required')));
}

export function createQuantityField(t: TFunction): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const result = parseQuantity(text);
    if (result.isValid) return result.quantity;
    context.addIssue(t(`forms.numberProblems.${result.problem}`));
    return null;
  });
}

/** Reads minutes. Empty text and 0 both give 0. */
export function createMinutesField(t: TFunction): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (Number(text) === 0 ? '' : text))
    .pipe(createQuantityField(t))
    .transform((minutes) => minutes ?? 0)
    .refine((minutes) => minutes <= LIMITS.durationMin, t('forms.numberProblems.out_of_range'));
}

export function formatUnitName(unit: string | null, count: number, t: TFunction): string {
  return isKnownUnit(unit) ? t(`units.${unit}`, { amount: '', count }).trim() : (unit ?? '');
}

/** Returns the key of a unit typed as the app shows it or spelled out, or else the text as typed. */
export function parseUnitName(text: string | null, t: TFunction): string | null {
  const foldName = (name: string): string =>
    name.normalize('NFKC').toLowerCase().replace(/\.$/, '');
  const typedName = foldName(text ?? '');
  const knownUnit = UNITS.find((unit) =>
    [unit, formatUnitName(unit, 1, t), formatUnitName(unit, 2, t)]
      .map(foldName)
      .includes(typedName),
  );
  return knownUnit ?? normalizeUnit(text);
}
