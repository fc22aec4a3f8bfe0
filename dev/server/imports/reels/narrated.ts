import { defineSample } from '../../samples/index.ts';
import type { SampleReel } from './sample-reel.ts';

const { recipe } = defineSample({
  pattern: /shakshuka/,
  title: 'Smoky shakshuka with feta',
  description: 'Soft eggs in a thick, smoky pepper and tomato sauce, made for dipping toast.',
  servings: 2,
  prepMin: 10,
  cookMin: 25,
  cover: { dish: 'pan', ingredients: ['egg', 'tomato'] },
  ingredients: [
    [2, 'tbsp', 'olive oil', 27],
    [1, null, 'onion, diced', 150],
    [1, null, 'red bell pepper, diced', 120],
    [3, 'clove', 'garlic, chopped', 9],
    [2, 'tsp', 'smoked [paprika]', 5],
    [1, 'tsp', 'ground [cumin]', 2],
    [400, 'g', 'canned [tomatoes]'],
    [4, null, 'eggs', 200],
    [60, 'g', 'feta'],
    [1, 'handful', 'parsley', 10],
  ],
  steps: [
    [
      'Soften the vegetables',
      'Warm the [olive oil] in a wide pan over medium heat. Cook the [onion] and [red bell pepper] for 6 minutes, until soft.',
      6,
    ],
    [
      'Toast the spices',
      'Stir in the [garlic], [paprika] and [cumin] for 1 minute, until fragrant.',
      1,
    ],
    [
      'Simmer the sauce',
      'Add the [tomatoes] and simmer for 10 minutes, until a spoon leaves a trail.',
      10,
    ],
    [
      'Cook the eggs',
      'Make hollows in the sauce and crack in the [eggs]. Cover and cook for 6 minutes, until the whites are set.',
      6,
    ],
    ['Serve', 'Crumble over the [feta], scatter with the [parsley] and serve from the pan.'],
  ],
});

export const NARRATED_REEL: SampleReel = {
  name: 'narrated',
  creatorHandle: 'sample.kitchen',
  caption: 'Sunday shakshuka 🍳 One pan, 400 g canned tomatoes and a handful of parsley. #brunch',
  comments: ['Forgot to say: 3 cloves of garlic!'],
  scenes: [
    { narration: 'Soften one onion and one red pepper, in a good glug of olive oil.' },
    {
      narration: 'Stir in the garlic and the spices, for one minute.',
      text: '2 tsp paprika + 1 tsp cumin',
    },
    { narration: 'Pour in the tomatoes, and simmer for ten minutes.' },
    { narration: 'Crack in four eggs. Cover, and cook for six minutes.' },
    { narration: 'Finish with sixty grams of feta, and lots of parsley.' },
  ],
  recipe,
  quotes: {
    'olive oil': 'a good glug of olive oil',
    onion: 'one onion',
    'red bell pepper': 'one red pepper',
    garlic: '3 cloves of garlic',
    paprika: '2 tsp paprika',
    cumin: '1 tsp cumin',
    tomatoes: '400 g canned tomatoes',
    eggs: 'Crack in four eggs',
    feta: 'sixty grams of feta',
    parsley: 'a handful of parsley',
  },
  reply:
    'Here is the recipe from the video. The cook never says how much olive oil, so I estimated it.',
};
