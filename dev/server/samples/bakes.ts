import { defineSample } from './define-sample.ts';

export const BAKES = [
  defineSample({
    pattern: /lemon.*(cake|loaf)|drizzle|^(an? )?cake/,
    title: 'Lemon cake',
    description: 'A soft, golden loaf soaked in sharp syrup that dries to a crackly crust.',
    servings: 8,
    prepMin: 15,
    cookMin: 45,
    difficulty: 'medium',
    cover: { dish: 'cake', ingredients: ['lemon', 'butter'] },
    ingredients: {
      'For the cake': [
        [175, 'g', 'butter, soft'],
        [175, 'g', 'caster sugar'],
        [2, 'tbsp', 'lemon [zest]', 12],
        [3, null, 'eggs', 150],
        [200, 'g', 'plain [flour]'],
        [2, 'tsp', 'baking powder', 9],
      ],
      'For the drizzle': [
        [5, 'tbsp', 'lemon juice', 75],
        [80, 'g', 'granulated sugar'],
      ],
    },
    steps: [
      ['Heat the oven', 'Heat the oven to 180 °C and line a loaf tin with baking paper.'],
      [
        'Beat',
        'Beat the [butter], [caster sugar] and [zest] for 4 minutes, until pale and fluffy.',
        4,
      ],
      [
        'Fold',
        'Beat in the [eggs] a little at a time, then fold in the [flour] and [baking powder].',
      ],
      ['Bake', 'Scrape into the tin and bake for 45 minutes, until a skewer comes out clean.', 45],
      [
        'Drizzle',
        'Stir together the [lemon juice] and [granulated sugar]. Prick the warm cake, pour the syrup over and let it cool in the tin.',
      ],
    ],
  }),
  defineSample({
    pattern: /cookie|biscuit/,
    title: 'Chewy chocolate cookies',
    description: 'Crisp at the rim, fudgy in the middle and full of melting chunks.',
    servings: 12,
    prepMin: 18,
    cookMin: 11,
    cover: { dish: 'cookie', ingredients: ['chocolate', 'salt'] },
    ingredients: [
      [115, 'g', 'butter, melted'],
      [160, 'g', 'brown [sugar]'],
      [1, null, 'egg', 50],
      [160, 'g', 'plain [flour]'],
      [25, 'g', '[cocoa] powder'],
      [0.5, 'tsp', 'baking soda', 2],
      [0.25, 'tsp', 'salt', 1.5],
      [150, 'g', 'dark [chocolate], roughly chopped'],
    ],
    steps: [
      [
        'Whisk',
        'Heat the oven to 180 °C and line two trays. Whisk the [butter], [sugar] and [egg] until glossy.',
      ],
      [
        'Make the dough',
        'Stir in the [flour], [cocoa], [baking soda], [salt] and [chocolate]. Scoop onto the trays, well apart.',
      ],
      ['Bake', 'Bake for 11 minutes, until the edges are set and the middles still look soft.', 11],
      ['Cool', 'Leave on the trays for 8 minutes to firm up.', 8],
    ],
  }),
  defineSample({
    pattern: /crumble|apple crisp/,
    title: 'Apple crumble',
    description: 'Tart, collapsing apples under a thick layer of golden crumbs.',
    servings: 6,
    prepMin: 15,
    cookMin: 40,
    cover: { dish: 'pie', ingredients: ['apple', 'grain'] },
    ingredients: {
      'For the filling': [
        [900, 'g', 'apples, peeled and chopped', 750],
        [1, 'tsp', 'ground [cinnamon]', 3],
        [1, 'tbsp', 'lemon juice', 15],
      ],
      'For the topping': [
        [180, 'g', 'plain [flour]'],
        [120, 'g', 'butter, cold and cubed'],
        [110, 'g', 'brown [sugar]'],
        [40, 'g', 'almonds, chopped'],
      ],
    },
    steps: [
      [
        'Fill the dish',
        'Heat the oven to 190 °C. Toss the [apples] with the [cinnamon] and [lemon juice] in a baking dish.',
      ],
      [
        'Rub in',
        'Rub the [flour] and [butter] together into coarse crumbs, then mix in the [sugar] and [almonds].',
      ],
      [
        'Bake',
        'Scatter over the fruit and bake for 40 minutes, until golden and bubbling at the edges.',
        40,
      ],
    ],
  }),
];
