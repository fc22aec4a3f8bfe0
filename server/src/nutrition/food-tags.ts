/** What a food contains. The model tags foods that the table lacks from the same list. */
// prettier-ignore
export const FOOD_TAGS = [
  'beef', 'pork', 'lamb', 'poultry', 'otherMeat', 'gelatin', 'animalRennet', 'fish', 'shellfish',
  'dairy', 'cheese', 'egg', 'honey', 'gluten', 'treeNut', 'peanut', 'soy', 'sesame', 'mustard',
  'celery', 'alcohol', 'mushroom', 'onion', 'garlic', 'chili', 'tomato', 'coconut', 'corn',
] as const;
export type FoodTag = (typeof FOOD_TAGS)[number];

export interface Contents {
  tags: readonly FoodTag[];
  possibleTags: readonly FoodTag[];
}

export const MEAT_TAGS: readonly FoodTag[] = ['beef', 'pork', 'lamb', 'poultry', 'otherMeat'];
export const SEAFOOD_TAGS: readonly FoodTag[] = ['fish', 'shellfish'];
export const MEAT_AND_SEAFOOD_TAGS: readonly FoodTag[] = [...MEAT_TAGS, ...SEAFOOD_TAGS];
export const DAIRY_TAGS: readonly FoodTag[] = ['dairy', 'cheese'];
export const NUT_TAGS: readonly FoodTag[] = ['treeNut', 'peanut'];

export const NON_VEGETARIAN_TAGS: readonly FoodTag[] = [
  ...MEAT_AND_SEAFOOD_TAGS,
  'gelatin',
  'animalRennet',
];

export const NON_VEGAN_TAGS: readonly FoodTag[] = [
  ...NON_VEGETARIAN_TAGS,
  ...DAIRY_TAGS,
  'egg',
  'honey',
];

export function hasAnyTag(tags: readonly FoodTag[], searchedTags: readonly FoodTag[]): boolean {
  return tags.some((tag) => searchedTags.includes(tag));
}
