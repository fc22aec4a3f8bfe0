export * from './format-quantity.ts';
export * from './normalize-unit.ts';
export * from './parse-ingredient-line.ts';
export * from './parse-quantity.ts';
export * from './rescale-recipe.ts';
export * from './scaling.ts';
export * from './units.ts';
