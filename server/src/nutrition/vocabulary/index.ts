import { ADDITIVES } from './additives.ts';
import { BREADS } from './breads.ts';
import { CHILIES } from './chilies.ts';
import { DAIRY } from './dairy.ts';
import { DISHES } from './dishes.ts';
import { DRINKS } from './drinks.ts';
import { FRUITS } from './fruits.ts';
import { GRAINS_AND_PULSES } from './grains-and-pulses.ts';
import { HERBS_AND_SPICES } from './herbs-and-spices.ts';
import { MEATS } from './meats.ts';
import type { NameGroup } from './name-group.ts';
import { NUTS } from './nuts.ts';
import { PASTA_AND_NOODLES } from './pasta-and-noodles.ts';
import { SAUCES } from './sauces.ts';
import { SEAFOOD } from './seafood.ts';
import { SUBSTITUTES } from './substitutes.ts';
import { SUPPLIES } from './supplies.ts';
import { SWEETS } from './sweets.ts';
import { VEGETABLES } from './vegetables.ts';

/** Model-written names that the food table lacks, for diets and exclusions. See docs/nutrition.md. */
export const VOCABULARY: readonly NameGroup[] = [
  ...ADDITIVES,
  ...BREADS,
  ...CHILIES,
  ...DAIRY,
  ...DISHES,
  ...DRINKS,
  ...FRUITS,
  ...GRAINS_AND_PULSES,
  ...HERBS_AND_SPICES,
  ...MEATS,
  ...NUTS,
  ...PASTA_AND_NOODLES,
  ...SAUCES,
  ...SEAFOOD,
  ...SUBSTITUTES,
  ...SUPPLIES,
  ...SWEETS,
  ...VEGETABLES,
];
