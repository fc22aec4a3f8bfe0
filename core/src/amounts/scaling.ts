const QUARTER = 1 / 4;
const EIGHTH = 1 / 8;
const SIXTEENTH = 1 / 16;

export function isCupOrSpoon(unit: string | null): boolean {
  return unit === 'cup' || unit === 'tbsp' || unit === 'tsp';
}

/** Rounds to the nearest quarter, or to 1/8 or 1/16 below that, so that the result is never 0. */
function roundToMeasure(quantity: number): number {
  if (quantity < (SIXTEENTH + EIGHTH) / 2) return SIXTEENTH;
  if (quantity < (EIGHTH + QUARTER) / 2) return EIGHTH;
  return Math.round(quantity / QUARTER) * QUARTER;
}

/**
 * Multiplies `quantity` by `factor` and rounds: cups and spoons to a quarter, other units to two
 * significant figures. A factor of 1 returns the quantity as written.
 */
export function scaleQuantity(quantity: number, unit: string | null, factor: number): number {
  if (factor === 1) return quantity;
  const scaledQuantity = quantity * factor;
  return isCupOrSpoon(unit)
    ? roundToMeasure(scaledQuantity)
    : Number(scaledQuantity.toPrecision(2));
}
