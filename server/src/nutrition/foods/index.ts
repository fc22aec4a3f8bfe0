import type { Food } from '../food.ts';
import { BAKING } from './baking.ts';
import { BREADS_AND_DOUGHS } from './breads-and-doughs.ts';
import { CHEESES } from './cheeses.ts';
import { CONDIMENTS } from './condiments.ts';
import { CURED_MEATS } from './cured-meats.ts';
import { DAIRY } from './dairy.ts';
import { DRINKS } from './drinks.ts';
import { EGGS } from './eggs.ts';
import { FATS } from './fats.ts';
import { FISH } from './fish.ts';
import { FLOURS } from './flours.ts';
import { FRUITS } from './fruits.ts';
import { GRAINS } from './grains.ts';
import { HERBS } from './herbs.ts';
import { LEAFY_GREENS } from './leafy-greens.ts';
import { LEGUMES } from './legumes.ts';
import { MEATS } from './meats.ts';
import { MUSHROOMS } from './mushrooms.ts';
import { NUTS_AND_SEEDS } from './nuts-and-seeds.ts';
import { PASTA_AND_NOODLES } from './pasta-and-noodles.ts';
import { PLANT_BASED } from './plant-based.ts';
import { POULTRY } from './poultry.ts';
import { PREPARED_DISHES } from './prepared-dishes.ts';
import { SHELLFISH } from './shellfish.ts';
import { SPICES } from './spices.ts';
import { STOCKS_AND_SOUPS } from './stocks-and-soups.ts';
import { VEGETABLES } from './vegetables.ts';

/**
 * The food table. It is model-written; figures were checked against USDA's Standard Reference 28
 * or another national table, where one has the food. docs/nutrition.md lists the sources.
 */
export const FOODS: readonly Food[] = [
  ...BAKING,
  ...BREADS_AND_DOUGHS,
  ...CHEESES,
  ...CONDIMENTS,
  ...CURED_MEATS,
  ...DAIRY,
  ...DRINKS,
  ...EGGS,
  ...FATS,
  ...FISH,
  ...FLOURS,
  ...FRUITS,
  ...GRAINS,
  ...HERBS,
  ...LEAFY_GREENS,
  ...LEGUMES,
  ...MEATS,
  ...MUSHROOMS,
  ...NUTS_AND_SEEDS,
  ...PASTA_AND_NOODLES,
  ...PLANT_BASED,
  ...POULTRY,
  ...PREPARED_DISHES,
  ...SHELLFISH,
  ...SPICES,
  ...STOCKS_AND_SOUPS,
  ...VEGETABLES,
];
