/** Returns 0 for no values. */
export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

/** Returns the upper median, or 0 for no values. */
export function getMedian(values: number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)] ?? 0;
}

export function getShare<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / items.length;
}

/** Returns the items at most `radius` indexes from `index`, including the item at `index`. */
export function sliceAround<Item>(items: Item[], index: number, radius: number): Item[] {
  return items.slice(Math.max(0, index - radius), index + radius + 1);
}
