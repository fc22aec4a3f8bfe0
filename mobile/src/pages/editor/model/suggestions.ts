import { LIMITS, type Recipe } from '@tamarindo/core';

type Suggestion = 'vegetarian' | 'vegan' | 'glutenFree' | 'double' | 'lessSpicy' | 'freeze';

// These only choose which shortcuts to offer. The server's food table decides what fits a diet.
const MEAT_OR_FISH =
  /\b(beef|pork|lamb|chicken|turkey|duck|bacon|ham|sausage|chorizo|pancetta|steak|fish|salmon|tuna|cod|shrimp|prawn|anchov)/;
const DAIRY_OR_EGG =
  /\b(eggs?\b|cheese|feta|parmesan|mozzarella|cheddar|yogurt|honey|ghee)|^(whole |heavy |sour |unsalted )?(milk|cream|butter)$/m;
const GLUTEN = /\b(flour|pasta|spaghetti|linguine|penne|noodle|bread|couscous|soy sauce)/;
const SPICY =
  /\b(chil[ei]|chilli|cayenne|jalape|sriracha|gochu|harissa|chipotle|curry|pepper flakes)/;

/** Returns the chat shortcuts that make sense for `recipe`. */
export function listSuggestions({ ingredients, wishes, servings }: Recipe): Suggestion[] {
  if (ingredients.length === 0) return [];
  const foods = ingredients
    .map(({ food, name }) => food ?? name)
    .join('\n')
    .toLowerCase();
  const isVegan = wishes.diets.includes('vegan');
  const hasMeat = MEAT_OR_FISH.test(foods) && !isVegan && !wishes.diets.includes('vegetarian');

  const suggestions: (Suggestion | false)[] = [
    hasMeat && 'vegetarian',
    !hasMeat && !isVegan && DAIRY_OR_EGG.test(foods) && 'vegan',
    servings * 2 <= LIMITS.maxServings && 'double',
    SPICY.test(foods) && 'lessSpicy',
    GLUTEN.test(foods) && !wishes.diets.includes('gluten-free') && 'glutenFree',
    'freeze',
  ];
  return suggestions.filter((suggestion) => suggestion !== false);
}
