import { defineSample } from './define-sample.ts';

export const SOUPS_AND_SALADS = [
  defineSample({
    pattern: /crunchy.*salad|slaw|^(an? )?salad/,
    title: 'Crunchy sesame salad',
    description: 'Shredded vegetables in a sharp lime dressing. It stays crisp until tomorrow.',
    servings: 2,
    prepMin: 12,
    cookMin: 3,
    cover: { dish: 'salad', ingredients: ['cucumber', 'carrot'] },
    ingredients: {
      'For the salad': [
        [40, 'g', 'peanuts'],
        [200, 'g', 'red [cabbage], finely shredded'],
        [2, null, 'carrots, coarsely grated', 120],
        [0.5, null, 'cucumber, sliced', 150],
        [150, 'g', 'edamame, cooked and shelled'],
      ],
      'For the dressing': [
        [2, 'tbsp', 'lime juice', 30],
        [1, 'tbsp', 'soy sauce', 16],
        [1, 'tbsp', 'sesame oil', 14],
        [2, 'tsp', 'maple syrup', 13],
      ],
    },
    steps: [
      [
        'Toast',
        'Toast the [peanuts] in a dry pan over medium heat for 3 minutes, until golden.',
        3,
      ],
      [
        'Mix the dressing',
        'Whisk the [lime juice], [soy sauce], [sesame oil] and [maple syrup] in a large bowl.',
      ],
      [
        'Toss',
        'Add the [cabbage], [carrots], [cucumber] and [edamame] and toss well. Serve with the peanuts.',
      ],
    ],
  }),
  defineSample({
    pattern: /tomato.*soup/,
    title: 'Roasted tomato soup',
    description: 'The oven does the work, and turns even pale tomatoes sweet.',
    servings: 4,
    prepMin: 10,
    cookMin: 40,
    cover: { dish: 'bowl', ingredients: ['tomato', 'garlic'] },
    ingredients: [
      [1, 'kg', 'tomatoes, halved', 1000],
      [1, null, 'red [onion], cut into wedges', 110],
      [4, 'clove', 'garlic, peeled', 12],
      [3, 'tbsp', 'olive [oil]', 40],
      [1, 'tsp', 'salt', 6],
      [500, 'ml', 'vegetable [stock]'],
      [1, 'handful', 'basil', 10],
    ],
    steps: [
      [
        'Fill the tray',
        'Heat the oven to 220 °C. Toss the [tomatoes], [onion] and [garlic] with the [oil] and [salt] in a roasting tray.',
      ],
      ['Roast', 'Roast for 35 minutes, until collapsed and charred in places.', 35],
      ['Simmer', 'Scrape everything into a pot with the [stock] and simmer for 5 minutes.', 5],
      ['Blend', 'Take off the heat and blend with the [basil] until smooth.'],
    ],
  }),
  defineSample({
    pattern: /\bdh?aa?h?l\b|lentil soup/,
    title: 'Red lentil dal',
    description: 'Soft, sunny lentils with sizzling spices poured over at the end.',
    servings: 4,
    prepMin: 5,
    cookMin: 25,
    cover: { dish: 'curry', ingredients: ['garlic', 'chili'] },
    ingredients: [
      [300, 'g', 'red [lentils], rinsed'],
      [1, 'l', 'water', 1000],
      [1, 'tsp', 'ground [turmeric]', 3],
      [1, 'tsp', 'salt', 6],
      [3, 'tbsp', 'vegetable [oil]', 41],
      [2, 'tsp', '[cumin] seeds', 4],
      [4, 'clove', 'garlic, sliced', 12],
      [1, 'tsp', 'chilli flakes', 2],
      [2, 'tbsp', 'lemon juice', 30],
    ],
    steps: [
      [
        'Simmer',
        'Simmer the [lentils] with the [water], [turmeric] and [salt] for 20 minutes, stirring now and then, until they fall apart.',
        20,
      ],
      [
        'Fry the spices',
        'Heat the [oil] in a small pan. Fry the [cumin], [garlic] and [chilli flakes] for 2 minutes, until pale gold.',
        2,
      ],
      ['Finish', 'Pour the hot spices over the dal and serve with the [lemon juice].'],
    ],
  }),
];
