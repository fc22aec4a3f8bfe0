export { calculateNutrition } from './calculate-nutrition.ts';
export { areTagsAllowed, isFoodAllowed } from './diets.ts';
export { containsExcludedFood } from './exclusions.ts';
export { findClosestFood } from './find-closest-food.ts';
export { findFood } from './find-food.ts';
export { FOOD_TAGS, type FoodTag } from './food-tags.ts';
export { verifyNutrition } from './verify-nutrition.ts';
