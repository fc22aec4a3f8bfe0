const QUARTER = 1 / 4;
const EIGHTH = 1 / 8;
const SIXTEENTH = 1 / 16;

function isCupOrSpoon(unit: string | null): boolean {
  return unit === 'cup' || unit === 'tbsp' || unit === 'tsp';
}

/** Rounds to the nearest quarter, or to 1/8 or 1/16 below that, so that the result is never 0. */
function roundToMeasure(quantity: number): number {
  if (quantity < (SIXTEENTH + EIGHTH) / 2) return SIXTEENTH;
  if (quantity < (EIGHTH + QUARTER) / 2) return EIGHTH;
  return Math.round(quantity / QUARTER) * QUARTER;
}

/** A third is often stored as 0.33, which tripled would show as 0.99. */
function restoreThirds(quantity: number): number {
  const nearestThird = Math.round(quantity * 3) / 3;
  return Number(nearestThird.toFixed(2)) === quantity ? nearestThird : quantity;
}

/**
 * Multiplies `quantity` by `factor` and rounds: cups and spoons to a quarter, other units to two
 * significant figures. A factor of 1 returns the quantity as written.
 */
export function scaleQuantity(quantity: number, unit: string | null, factor: number): number {
  if (factor === 1) return quantity;
  const scaledQuantity = restoreThirds(quantity) * factor;
  return isCupOrSpoon(unit)
    ? roundToMeasure(scaledQuantity)
    : Number(scaledQuantity.toPrecision(2));
}
