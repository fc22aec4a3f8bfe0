import type { Food } from '../food.ts';

export const EGGS: readonly Food[] = [
  {
    name: 'egg',
    aliases: ['hen egg', 'chicken egg', 'egg wash', 'fried egg', 'onsen egg', 'onsen tamago'],
    tags: ['egg'],
    per100g: { kcal: 143, proteinG: 12.6, carbsG: 0.7, fatG: 9.5 },
    unitGrams: { cup: 243, piece: 48, large: 50, small: 38 },
  },
  {
    name: 'egg white',
    aliases: ['albumen', 'egg substitute'],
    tags: ['egg'],
    kindOf: 'egg',
    per100g: { kcal: 52, proteinG: 10.9, carbsG: 0.7, fatG: 0.2 },
    unitGrams: { cup: 243, piece: 32, large: 33 },
  },
  {
    name: 'liquid egg product',
    aliases: ['egg product', 'egg beaters'],
    tags: ['egg'],
    kindOf: 'egg white',
    per100g: { kcal: 48, proteinG: 10, carbsG: 2, fatG: 0 },
    unitGrams: { cup: 240 },
  },
  {
    name: 'egg yolk',
    aliases: ['yolk'],
    tags: ['egg'],
    kindOf: 'egg',
    per100g: { kcal: 322, proteinG: 15.9, carbsG: 3.6, fatG: 26.5 },
    unitGrams: { cup: 243, piece: 17, large: 17 },
  },
  {
    name: 'quail egg',
    tags: ['egg'],
    kindOf: 'egg',
    per100g: { kcal: 158, proteinG: 13.1, carbsG: 0.4, fatG: 11.1 },
    unitGrams: { cup: 243, piece: 9 },
  },
  {
    name: 'duck egg',
    aliases: ['century egg', 'preserved egg', 'goose egg', 'thousand year egg'],
    tags: ['egg'],
    kindOf: 'egg',
    per100g: { kcal: 185, proteinG: 12.8, carbsG: 1.5, fatG: 13.8 },
    unitGrams: { cup: 243, piece: 70 },
  },
];
