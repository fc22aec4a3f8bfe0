/** Units that are stored as keys and translated on screen. Any other unit stays as written. */
// prettier-ignore
export const UNITS = [
  'g', 'kg', 'oz', 'lb', 'ml', 'l', 'floz', 'cup', 'tbsp', 'tsp',
  'pinch', 'clove', 'slice', 'can', 'bunch', 'sprig', 'stalk', 'handful', 'sheet', 'package',
] as const;
export type Unit = (typeof UNITS)[number];

export function isKnownUnit(unit: string | null): unit is Unit {
  return UNITS.some((knownUnit) => knownUnit === unit);
}
