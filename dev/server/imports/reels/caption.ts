import { defineSample } from '../../samples/index.ts';
import type { SampleReel } from './sample-reel.ts';

const { recipe } = defineSample({
  pattern: /spaghetti/,
  title: 'Garlic prawn spaghetti',
  description: 'Juicy prawns and sweet tomatoes in garlicky chilli oil, sharpened with lemon.',
  servings: 2,
  prepMin: 5,
  cookMin: 15,
  cover: { dish: 'pasta', ingredients: ['shrimp', 'lemon'] },
  ingredients: [
    [200, 'g', 'spaghetti'],
    [3, 'tbsp', 'olive oil', 40],
    [4, 'clove', 'garlic, sliced', 12],
    [0.5, 'tsp', 'chilli flakes', 1],
    [250, 'g', 'prawns, raw and peeled'],
    [150, 'g', 'cherry [tomatoes], halved'],
    [1, null, 'lemon', 50],
    [1, 'handful', 'parsley', 10],
  ],
  steps: [
    [
      'Boil the spaghetti',
      'Boil the [spaghetti] for 9 minutes. Keep a mug of its water, then drain.',
      9,
    ],
    [
      'Sizzle the garlic',
      'Warm the [olive oil] in a wide pan over medium heat. Sizzle the [garlic] and [chilli flakes] for 1 minute, until pale gold.',
      1,
    ],
    [
      'Cook the prawns',
      'Add the [prawns] and [tomatoes]. Cook for 3 minutes, until the prawns are pink and opaque.',
      3,
    ],
    ['Toss', 'Toss the spaghetti through the pan with a little of its water, until glossy.'],
    ['Serve', 'Squeeze over the [lemon] and finish with the [parsley].'],
  ],
});

const quotes = {
  spaghetti: '200 g spaghetti',
  'olive oil': '3 tbsp olive oil',
  garlic: '4 cloves garlic',
  'chilli flakes': '½ tsp chilli flakes',
  prawns: '250 g raw prawns',
  tomatoes: '150 g cherry tomatoes',
  lemon: '1 lemon',
};

export const CAPTION_REEL: SampleReel = {
  name: 'caption',
  creatorHandle: 'sample.suppers',
  caption: [
    'Garlic prawn spaghetti for two 🍤🍋',
    ...Object.values(quotes),
    'Boil the pasta for 9 min. Sizzle the garlic and chilli in the oil, add the prawns and tomatoes for 3 min, then toss it all with lemon and parsley.',
  ].join('\n'),
  comments: [],
  scenes: [{}, {}, {}, {}, {}],
  recipe,
  quotes,
  reply:
    'The whole recipe was in the caption. It gives no amount for the parsley, so I estimated that.',
};
