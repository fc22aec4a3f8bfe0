export { calculateNutrition } from './calories/calculate-nutrition.ts';
export { areTagsAllowed, isFoodAllowed } from './contents/diets.ts';
export { containsExcludedFood } from './contents/exclusions.ts';
export { findClosestFood } from './lookup/find-closest-food.ts';
export { findFood } from './lookup/find-food.ts';
export { FOOD_TAGS, type FoodTag } from './food-tags.ts';
export { verifyNutrition } from './calories/verify-nutrition.ts';
