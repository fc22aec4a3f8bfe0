import type { Food } from '../food.ts';
import type { Contents } from '../food-tags.ts';
import { isKindOf } from '../lookup/food-links.ts';

/** One food within a name: "green beans with bacon" has two. */
export interface FoodPart extends Contents {
  /** Its own row of the food table. A food of the vocabulary has none. */
  row?: Food;
  /** The row that a food of the vocabulary is a kind of. */
  generalRow?: Food;
  /** True for a word that names a product of the food before it: "soup" in "beef barley soup". */
  isProduct?: boolean;
}

export interface PartMatch {
  part: FoodPart;
  /** The number of words that the match covers, qualifiers included. */
  wordCount: number;
  /** The qualifiers that belong to the food's name, and so do not modify it. */
  qualifiers: readonly string[];
}

export function isPartKindOf(part: FoodPart, generalRow: Food | undefined): boolean {
  const row = part.row ?? part.generalRow;
  return row !== undefined && generalRow !== undefined && isKindOf(row, generalRow);
}
