import { defineSample } from './define-sample.ts';

export const BREAKFASTS = [
  defineSample({
    pattern: /frittata|omelet/,
    title: 'Spinach and feta frittata',
    description: 'Soft eggs, plenty of greens and salty pockets of feta. Good hot or cold.',
    servings: 2,
    prepMin: 5,
    cookMin: 10,
    cover: { dish: 'fried-egg', ingredients: ['greens', 'cheese'] },
    ingredients: [
      [5, null, 'eggs', 250],
      [null, null, 'black [pepper]'],
      [1, 'tbsp', 'olive [oil]', 14],
      [2, null, 'spring onions, thinly sliced', 30],
      [120, 'g', 'spinach'],
      [80, 'g', 'feta, crumbled'],
    ],
    steps: [
      ['Whisk', 'Heat the grill to high. Whisk the [eggs] with the [pepper] until smooth.'],
      [
        'Wilt the spinach',
        'Warm the [oil] in a small ovenproof pan over medium heat. Add the [spring onions] and [spinach] and stir for 1 minute, until just wilted.',
        1,
      ],
      [
        'Set the base',
        'Add the eggs and [feta]. Cook on low heat for 5 minutes, until the edges are set and the middle still wobbles.',
        5,
      ],
      [
        'Grill the top',
        'Grill for 3 minutes, until puffed, golden and firm in the middle (71 °C). Cut into wedges.',
        3,
      ],
    ],
  }),
  defineSample({
    pattern: /pancake|hotcake/,
    title: 'Fluffy pancakes',
    description: 'Tall, tender pancakes with crisp edges, for a slow morning.',
    servings: 4,
    prepMin: 10,
    cookMin: 15,
    cover: { dish: 'pancakes', ingredients: ['blueberries', 'butter'] },
    ingredients: {
      'For the batter': [
        [200, 'g', 'plain [flour]'],
        [2, 'tsp', 'baking powder', 9],
        [2, 'tbsp', 'sugar', 25],
        [250, 'ml', 'milk'],
        [2, null, 'eggs', 100],
        [40, 'g', 'butter, melted'],
      ],
      'To serve': [
        [150, 'g', 'blueberries'],
        [4, 'tbsp', 'maple syrup', 80],
      ],
    },
    steps: [
      [
        'Mix the batter',
        'Mix the [flour], [baking powder] and [sugar]. Whisk in the [milk], [eggs] and half the [butter], leaving a few lumps.',
      ],
      [
        'Rest the batter',
        'Rest the batter for 5 minutes, until it thickens and small bubbles appear.',
        5,
      ],
      [
        'First side',
        'Brush a pan with the remaining [butter] and set it over medium heat. Ladle in small rounds and cook for 2 minutes, until the bubbles on top burst.',
        2,
      ],
      [
        'Second side',
        'Flip and cook for 1 minute, until springy. Repeat with the rest of the batter.',
        1,
      ],
      ['Serve', 'Stack on warm plates with the [blueberries] and [maple syrup].'],
    ],
  }),
  defineSample({
    pattern: /shaksho?uka/,
    title: 'Shakshuka',
    description: 'Eggs poached in a smoky tomato sauce, eaten straight from the pan.',
    servings: 2,
    prepMin: 5,
    cookMin: 25,
    cover: { dish: 'pan', ingredients: ['tomato', 'egg'] },
    ingredients: [
      [2, 'tbsp', 'olive [oil]', 27],
      [1, null, 'onion, sliced', 110],
      [1, null, 'red [bell pepper], sliced', 120],
      [2, 'clove', 'garlic, chopped', 6],
      [2, 'tsp', 'smoked [paprika]', 5],
      [0.5, 'tsp', 'chilli flakes', 1],
      [400, 'g', 'canned [tomatoes]'],
      [null, null, 'salt'],
      [4, null, 'eggs', 200],
      [1, 'handful', 'parsley, chopped', 10],
    ],
    steps: [
      [
        'Soften',
        'Warm the [oil] in a wide pan over medium heat. Cook the [onion] and [bell pepper] for 7 minutes, until soft.',
        7,
      ],
      [
        'Simmer the sauce',
        'Stir in the [garlic], [paprika] and [chilli flakes], then the [tomatoes] and [salt]. Simmer for 10 minutes, until a spoon leaves a trail.',
        10,
      ],
      [
        'Poach',
        'Make hollows in the sauce and add the [eggs]. Cover and cook on low heat for 6 minutes, until just set.',
        6,
      ],
      ['Serve', 'Scatter over the [parsley] and bring the pan to the table.'],
    ],
  }),
  defineSample({
    pattern: /porridge|oatmeal|\boats\b/,
    title: 'Banana and cinnamon porridge',
    description: 'Creamy oats, sweetened by fruit that melts into the pot.',
    servings: 2,
    prepMin: 3,
    cookMin: 7,
    cover: { dish: 'bowl', ingredients: ['banana', 'honey'] },
    ingredients: [
      [100, 'g', 'rolled [oats]'],
      [500, 'ml', 'milk'],
      [0.5, 'tsp', 'ground [cinnamon]', 1],
      [2, null, 'bananas, sliced', 230],
      [30, 'g', 'walnuts, broken up'],
      [2, 'tsp', 'honey', 14],
    ],
    steps: [
      [
        'Warm the pot',
        'Put the [oats], [milk], [cinnamon] and half the [bananas] in a saucepan and bring to a simmer.',
      ],
      [
        'Simmer',
        'Stir over low heat for 5 minutes, until thick enough to hold the trail of the spoon.',
        5,
      ],
      ['Serve', 'Spoon into bowls and top with the remaining [bananas], [walnuts] and [honey].'],
    ],
  }),
];
