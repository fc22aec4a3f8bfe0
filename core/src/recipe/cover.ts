import { z } from 'zod';

// prettier-ignore
export const DISH_ART = [
  'bagel', 'baguette', 'bento', 'bowl', 'bread', 'burger', 'burrito', 'cake', 'cocktail', 'cookie',
  'croissant', 'cupcake', 'curry', 'custard', 'doughnut', 'drink', 'drumstick', 'dumpling',
  'falafel', 'flatbread', 'fondue', 'fried-egg', 'fried-shrimp', 'fries', 'hot-drink', 'ice-cream',
  'noodle-soup', 'pan', 'pancakes', 'pasta', 'pie', 'pita', 'pizza', 'plate', 'rice-ball',
  'rice-bowl', 'roast', 'salad', 'sandwich', 'skewer', 'steak', 'stew', 'sushi', 'taco', 'waffle',
] as const;
export type DishArt = (typeof DISH_ART)[number];

// prettier-ignore
export const INGREDIENT_ART = [
  'apple', 'avocado', 'bacon', 'banana', 'beans', 'bell-pepper', 'blueberries', 'broccoli',
  'butter', 'carrot', 'cheese', 'cherries', 'chestnut', 'chicken', 'chili', 'chocolate', 'coconut',
  'corn', 'cucumber', 'egg', 'eggplant', 'fish', 'garlic', 'ginger', 'grain', 'grapes', 'greens',
  'herb', 'honey', 'lemon', 'mango', 'meat', 'milk', 'olive', 'onion', 'orange',
  'peach', 'peanuts', 'pear', 'peas', 'pineapple', 'potato', 'rice', 'salt', 'shrimp',
  'strawberry', 'sweet-potato', 'tomato',
] as const;
export type IngredientArt = (typeof INGREDIENT_ART)[number];

/** The illustration shown when a recipe has no photo. */
export const coverSchema = z.object({
  dish: z.enum(DISH_ART),
  ingredients: z.array(z.enum(INGREDIENT_ART)).max(2),
});
export type Cover = z.infer<typeof coverSchema>;

export const DEFAULT_COVER: Cover = { dish: 'stew', ingredients: ['tomato', 'herb'] };
