export * from './rescale-recipe.ts';
export * from './scaling.ts';
export * from './units.ts';
