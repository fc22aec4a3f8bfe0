import type { Food } from '../food.ts';
import { STATE_WORDS } from '../names/descriptors.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import { getRow } from './food-index.ts';

function followLinks(food: Food, getLinks: (food: Food) => (string | undefined)[]): string[] {
  const linkedFoods = getLinks(food).flatMap((name) => getRow(name) ?? []);
  return [food.name, ...linkedFoods.flatMap((linkedFood) => followLinks(linkedFood, getLinks))];
}

function removeStateWords(name: string): string {
  return splitIntoWords(name)
    .filter((word) => !STATE_WORDS.has(word))
    .join(' ');
}

/** True if `food` is `generalFood` or a kind of it, in any state. */
export function isKindOf(food: Food, generalFood: Food): boolean {
  const names = followLinks(food, ({ kindOf }) => [kindOf]);
  return names.map(removeStateWords).includes(removeStateWords(generalFood.name));
}

/** True if `food` is `component`, a kind of it, or made with either. */
export function isMadeWith(food: Food, component: Food): boolean {
  const names = followLinks(food, ({ kindOf, madeWith = [] }) => [kindOf, ...madeWith]);
  return names.includes(component.name);
}
