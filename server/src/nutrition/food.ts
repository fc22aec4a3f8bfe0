import type { Nutrition } from '@tamarindo/core';

import type { FoodTag } from './food-tags.ts';

export type Nutrients = Pick<Nutrition, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

/** Units whose weight depends on the food. `piece` is a medium one. */
// prettier-ignore
export type PortionUnit =
  | 'cup' | 'piece' | 'small' | 'large' | 'slice' | 'can' | 'bunch' | 'stalk' | 'sheet'
  | 'package' | 'head' | 'stick' | 'loaf' | 'square' | 'scoop' | 'rack';

export interface Food {
  name: string;
  aliases?: readonly string[];
  /** What the usual product or recipe contains. */
  tags?: readonly FoodTag[];
  /** What a substantial share of brands or recipes contain, so that the name alone cannot tell. */
  possibleTags?: readonly FoodTag[];
  /** The name of a more general food: cheddar is a kind of cheese. */
  kindOf?: string;
  /** True if a state never selects the general food's row: canned baked beans are not canned beans. */
  isDistinct?: boolean;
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
  /** The share of a whole fruit's or vegetable's weight that is left without its peel and seeds. */
  peeledShare?: number;
  /** The share of a raw meat's fat that melts out in cooking, from USDA's raw and cooked rows. */
  renderedFatShare?: number;
}
