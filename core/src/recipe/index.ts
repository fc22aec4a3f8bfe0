export * from './cover.ts';
export * from './ingredient.ts';
export * from './nutrition.ts';
export * from './pictures.ts';
export * from './recipe.ts';
export * from './step.ts';
export * from './sync.ts';
export * from './wishes.ts';
