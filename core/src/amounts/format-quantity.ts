const METRIC_UNITS: (string | null)[] = ['g', 'kg', 'ml', 'l'];

// prettier-ignore
const FRACTIONS = Object.entries({
  '1/16': 1 / 16, '⅛': 1 / 8, '¼': 1 / 4, '⅓': 1 / 3, '⅜': 3 / 8,
  '½': 1 / 2, '⅝': 5 / 8, '⅔': 2 / 3, '¾': 3 / 4, '⅞': 7 / 8,
});

/** Wide enough for 0.33 to be ⅓, and narrow enough for 0.3 to stay 0.3. */
const FRACTION_TOLERANCE = 0.006;

/** Constructing an `Intl.NumberFormat` is slow on Hermes. */
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, locale: string): string {
  const numberFormat =
    numberFormats.get(locale) ??
    new Intl.NumberFormat(locale, { maximumSignificantDigits: 6, useGrouping: false });
  numberFormats.set(locale, numberFormat);
  return numberFormat.format(value);
}

/** Writes a quantity as cooks do: metric units in decimals, the rest in fractions where one fits. */
export function formatQuantity(quantity: number, unit: string | null, locale: string): string {
  const whole = Math.floor(quantity);
  const [fraction] =
    FRACTIONS.find(([, value]) => Math.abs(quantity - whole - value) < FRACTION_TOLERANCE) ?? [];
  if (!fraction || METRIC_UNITS.includes(unit)) return formatNumber(quantity, locale);
  if (whole === 0) return fraction;
  return fraction.includes('/') ? `${whole} ${fraction}` : `${whole}${fraction}`;
}
