import type { Nutrition } from '@tamarindo/core';

import type { FoodTag } from './food-tags.ts';

export type Nutrients = Pick<Nutrition, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

/** Units whose weight depends on the food. `piece` is a medium one. */
// prettier-ignore
export type PortionUnit =
  | 'cup' | 'piece' | 'large' | 'slice' | 'can' | 'bunch' | 'stalk' | 'sheet' | 'package'
  | 'head' | 'stick';

export interface Food {
  name: string;
  aliases?: readonly string[];
  /** What the usual product or recipe contains. */
  tags?: readonly FoodTag[];
  /** What it contains in some common brands or recipes, so that the name alone cannot tell. */
  possibleTags?: readonly FoodTag[];
  /** The name of a more general food: cheddar is a kind of cheese. */
  kindOf?: string;
  /** Names of foods in it that no tag covers, for exclusions: salsa is made with cilantro. */
  madeWith?: readonly string[];
  /** True if another food's name in front leaves the figures about the same: "apricot jam". */
  hasFlavors?: boolean;
  /** For the edible part; raw or dry unless the name says otherwise. */
  per100g: Nutrients;
  /** Edible grams in one unit. */
  unitGrams?: Partial<Record<PortionUnit, number>>;
  /** The share of the purchased weight that is left without bones, shells or canning liquid. */
  edibleShare?: number;
}
