import { defineSample } from '../../samples/index.ts';
import type { SampleReel } from './sample-reel.ts';

const { recipe } = defineSample({
  pattern: /pancake/,
  title: 'Blueberry pancake stack',
  description: 'Thick, fluffy pancakes with bursts of warm blueberry and plenty of maple syrup.',
  servings: 4,
  prepMin: 10,
  cookMin: 15,
  cover: { dish: 'pancakes', ingredients: ['blueberries', 'butter'] },
  ingredients: [
    [200, 'g', 'flour'],
    [2, 'tsp', 'baking powder', 9],
    [2, null, 'eggs', 100],
    [250, 'ml', 'milk'],
    [150, 'g', 'blueberries'],
    [20, 'g', 'butter'],
    [4, 'tbsp', 'maple syrup', 80],
  ],
  steps: [
    ['Mix the flour', 'Mix the [flour] and [baking powder] in a large bowl.'],
    ['Whisk the batter', 'Make a well, add the [eggs] and [milk], and whisk until just combined.'],
    ['Fold in the berries', 'Fold in half of the [blueberries].'],
    [
      'Cook the first side',
      'Melt the [butter] in a pan over medium heat. Spoon in rounds of batter and cook for 2 minutes, until bubbles burst on top.',
      2,
    ],
    [
      'Cook the second side',
      'Flip and cook for 1 minute, until golden. Repeat with the rest of the batter.',
      1,
    ],
    ['Serve', 'Stack the pancakes and top with the remaining [blueberries] and the [maple syrup].'],
  ],
});

export const MUSIC_ONLY_REEL: SampleReel = {
  name: 'music-only',
  creatorHandle: 'sample.bakes',
  caption: 'Slow mornings 🥞🫐 #pancakes #breakfast',
  comments: [],
  scenes: [
    { text: '200 g flour + 2 tsp baking powder' },
    { text: '2 eggs + 250 ml milk' },
    { text: '150 g blueberries' },
    { text: '2 min, until bubbly' },
    { text: 'Then 4 tbsp maple syrup' },
    {},
  ],
  recipe,
  quotes: {
    flour: '200 g flour',
    'baking powder': '2 tsp baking powder',
    eggs: '2 eggs',
    milk: '250 ml milk',
    blueberries: '150 g blueberries',
    'maple syrup': '4 tbsp maple syrup',
  },
  reply:
    'Nobody speaks in this video, so I read the amounts off the screen. The butter for the pan is my estimate.',
};
