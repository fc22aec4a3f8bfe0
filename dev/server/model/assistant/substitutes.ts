/** What to try in place of a food that breaks a diet, in order. */
const SUBSTITUTES: [food: RegExp, substitute: string][] = [
  [/stock|broth|bouillon/, 'vegetable stock'],
  [/(soy|fish|oyster|worcestershire) sauce/, 'tamari'],
  [/minced|ground|beef|lamb/, 'cooked lentils'],
  [/bacon|pancetta|guanciale|chorizo|ham\b|sausage/, 'smoked tofu'],
  [/anchov/, 'capers'],
  [/chicken|turkey|pork|steak|salmon|tuna|cod\b|fish|prawn|shrimp/, 'tofu'],
  [/parmesan|pecorino|grana/, 'vegetarian hard cheese'],
  [/parmesan|pecorino|grana|hard cheese/, 'nutritional yeast'],
  [/noodle/, 'rice noodles'],
  [/\bmilk/, 'soy milk'],
  [/honey/, 'maple syrup'],
  [/nuts?\b|almond|cashew|pecan|pistachio/, 'pumpkin seeds'],
];

const LABELS = ['vegan', 'gluten-free', 'vegan gluten-free'];

/** Lists the candidates for `food`: other foods first, then its free-from versions. */
export function listSubstitutes(food: string): string[] {
  return [
    ...SUBSTITUTES.filter(([pattern]) => pattern.test(food)).map(([, substitute]) => substitute),
    ...LABELS.map((label) => `${label} ${food}`),
  ];
}
