import {
  DEFAULT_LANGUAGE,
  type Diet,
  findLanguage,
  type Language,
  type Wishes,
} from '@tamarindo/core';

import { containsExcludedFood } from '../nutrition/index.ts';

const ALLERGEN_DIETS: Diet[] = ['gluten-free', 'dairy-free', 'nut-free'];

/** The classes that food labels must declare, and one food from each. */
const ALLERGEN_CLASSES = 'gluten, dairy, egg, nuts, soy, sesame, seafood, mustard, celery';
const ALLERGEN_EXAMPLES =
  'wheat flour, milk, egg, peanuts, almonds, tofu, sesame seeds, salmon, shrimp, mustard, celery';

const REMINDER_BY_LANGUAGE: Record<Language, string> = {
  en: 'Check the labels for allergens, as brands differ.',
  es: 'Revisa los alérgenos en las etiquetas, porque varían según la marca.',
  fr: 'Vérifiez les allergènes sur les étiquettes : ils varient selon les marques.',
  de: 'Prüfe die Etiketten auf Allergene, denn jede Marke ist anders.',
  it: 'Controlla gli allergeni in etichetta: cambiano da una marca all’altra.',
  pt: 'Confira os alérgenos nos rótulos, pois variam conforme a marca.',
  ja: '商品によって異なるため、アレルギー表示を確認してください。',
  ko: '제품마다 다르니 알레르기 표시를 꼭 확인하세요.',
  zh: '不同品牌的配料不同，请查看标签上的过敏原信息。',
};

/** "Cashews" belong to an allergen class, and "seafood" includes one. */
function isAllergen(excludedFood: string): boolean {
  return (
    containsExcludedFood({ food: excludedFood, modelTags: [] }, ALLERGEN_CLASSES) ||
    containsExcludedFood({ food: ALLERGEN_EXAMPLES, modelTags: [] }, excludedFood)
  );
}

/** Returns the "check the labels" line if `wishes` has an allergen wish that `previousWishes` lacks. */
export function getLabelReminder(
  wishes: Wishes,
  previousWishes: Wishes,
  languageTag: string,
): string | null {
  const newDiets = wishes.diets.filter((diet) => !previousWishes.diets.includes(diet));
  const newFoods = wishes.excludedFoods.filter(
    (food) => !previousWishes.excludedFoods.includes(food),
  );
  const hasNewWish =
    newDiets.some((diet) => ALLERGEN_DIETS.includes(diet)) || newFoods.some(isAllergen);
  return hasNewWish ? REMINDER_BY_LANGUAGE[findLanguage(languageTag) ?? DEFAULT_LANGUAGE] : null;
}
