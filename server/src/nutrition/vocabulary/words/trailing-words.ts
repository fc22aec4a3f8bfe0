import { type FoodTag, MEAT_AND_SEAFOOD_TAGS, MEAT_TAGS, NUT_TAGS } from '../../food-tags.ts';
import { createWordSet } from '../../names/descriptors.ts';

/** Words that are understood only after a food with one of `afterTags`, or after one of `afterWords`. */
export interface TrailingWords {
  words: ReadonlySet<string>;
  /** If this and `afterWords` are both omitted, any food may come before. */
  afterTags?: readonly FoodTag[];
  afterWords?: ReadonlySet<string>;
  /** What such a product often has besides the food that it is named after. */
  possibleTags?: readonly FoodTag[];
}

const FRUIT_WORDS = `
  apple apricot berry blackberry blackcurrant blueberry boysenberry cherry cranberry currant
  fruit gooseberry grape guava huckleberry kiwi lingonberry mango papaya peach pear pineapple plum
  pomegranate prune quince raspberry rhubarb strawberry tamarind watermelon
`;

const CITRUS_WORDS = 'citrus grapefruit lemon lime orange tangerine yuzu';

const SAVORY_TAGS: readonly FoodTag[] = ['poultry', 'gluten', 'dairy', 'egg', 'honey'];

/** Words that name a form of the food before them, and add nothing to it. */
export const FOOD_FORMS: readonly TrailingWords[] = [
  { words: createWordSet('link rope chub'), afterTags: MEAT_TAGS },
  {
    words: createWordSet('shell'),
    afterTags: ['shellfish'],
    afterWords: createWordSet('chestnut edamame peanut pistachio piecrust tostada'),
  },
  {
    words: createWordSet('crust heel pocket triangle square finger'),
    afterWords: createWordSet('baguette bread brioche cake cereal loaf pita sourdough toast'),
  },
  {
    words: createWordSet('base case cup log ring shell square triangle wrapper'),
    afterWords: createWordSet('cereal dough filo pastry phyllo shortcake tortilla wonton'),
  },
  {
    words: createWordSet('ball'),
    afterWords: createWordSet('burrata dough ginger mozzarella tamarind tapioca'),
  },
  {
    words: createWordSet('tidbit twist spiral'),
    afterWords: createWordSet('cucumber herring peel pineapple rind zest zucchini'),
  },
  {
    words: createWordSet('mix mixture'),
    afterWords: createWordSet(`
      aid arugula basil bean broccoli cabbage cauliflower celery cider cilantro coleslaw flour gelatin
      granola greens harina kale lettuce limeade masa muesli olive parsley pepper peppercorn powder
      romaine salt seasoning slaw sprout squash sugar thyme
    `),
  },
  {
    words: createWordSet('paste'),
    afterTags: NUT_TAGS,
    afterWords: createWordSet(`
      ${FRUIT_WORDS} bouillon cinnamon color coloring colouring dal fenugreek lentil
      peppercorn seed
    `),
  },
  {
    words: createWordSet('shrub'),
    afterWords: createWordSet(`${FRUIT_WORDS} ${CITRUS_WORDS}`),
  },
  { words: createWordSet('filling topping'), afterWords: createWordSet(FRUIT_WORDS) },
  {
    words: createWordSet('drink beverage'),
    afterWords: createWordSet('cider juice lemonade milk nectar punch soda water'),
  },
  {
    words: createWordSet('roast brew decoction'),
    afterWords: createWordSet('coffee espresso tea'),
  },
  { words: createWordSet('tablet'), afterWords: createWordSet('rennet saccharin sweetener') },
  { words: createWordSet('bar morsel'), afterWords: createWordSet('chocolate gianduja halva') },
  { words: createWordSet('ear'), afterWords: createWordSet('corn') },
];

/**
 * Words that name a product made with the food before them. A product that often has nuts must
 * not match, and so a sauce of herbs, seeds or vegetables does not.
 */
export const PRODUCTS: readonly TrailingWords[] = [
  { words: createWordSet('soup stew marinade glaze reduction baste'), possibleTags: SAVORY_TAGS },
  {
    words: createWordSet('sauce dip'),
    // prettier-ignore
    afterTags: [
      ...MEAT_AND_SEAFOOD_TAGS, 'cheese', 'egg', 'honey', 'soy', 'alcohol', 'mustard', 'onion',
    ],
    afterWords: createWordSet(`
      ${FRUIT_WORDS} ${CITRUS_WORDS} butter buttermilk butterscotch caramel chili chipotle chutney
      cream ginger jalapeño marinade ranch salsa sambal toffee vinaigrette vinegar wasabi yogurt
    `),
    possibleTags: SAVORY_TAGS,
  },
  {
    words: createWordSet('base cutlet dipper finger fritter kabob kebab nugget patty spread'),
    afterTags: MEAT_AND_SEAFOOD_TAGS,
    afterWords: createWordSet('bouillon stock'),
    possibleTags: SAVORY_TAGS,
  },
  {
    words: createWordSet('mix dinner kit'),
    afterWords: createWordSet(`
      alfredo batter couscous crust cupcake jus dough enchilada filling gravy macaroni marinade mousse noodle
      pasta potato pudding roll roux soup stock tortilla
    `),
    possibleTags: SAVORY_TAGS,
  },
  {
    words: createWordSet('bite nugget puff tot'),
    afterWords: createWordSet('broccoli cauliflower cheese corn potato pretzel quinoa rice veggie'),
    possibleTags: SAVORY_TAGS,
  },
  {
    words: createWordSet('spread substitute'),
    afterWords: createWordSet('margarine'),
    possibleTags: ['dairy'],
  },
  {
    words: createWordSet('beverage drink mixer punch spread'),
    afterWords: createWordSet(`${FRUIT_WORDS} ${CITRUS_WORDS} coffee ginger tea`),
    possibleTags: ['dairy'],
  },
  { words: createWordSet('rub'), possibleTags: ['gluten'] },
];
