import type { Food } from '../food.ts';
import { CHEESES } from './cheeses.ts';
import { CURED_MEATS } from './cured-meats.ts';
import { DAIRY } from './dairy.ts';
import { EGGS } from './eggs.ts';
import { FATS } from './fats.ts';
import { FISH } from './fish.ts';
import { MEATS } from './meats.ts';
import { NUTS_AND_SEEDS } from './nuts-and-seeds.ts';
import { POULTRY } from './poultry.ts';
import { SHELLFISH } from './shellfish.ts';

/**
 * The food table. It is model-written; figures were checked against the USDA National Nutrient
 * Database for Standard Reference, Release 28, where that has the food. See docs/nutrition.md.
 */
export const FOODS: readonly Food[] = [
  ...CHEESES,
  ...CURED_MEATS,
  ...DAIRY,
  ...EGGS,
  ...FATS,
  ...FISH,
  ...MEATS,
  ...NUTS_AND_SEEDS,
  ...POULTRY,
  ...SHELLFISH,
];
