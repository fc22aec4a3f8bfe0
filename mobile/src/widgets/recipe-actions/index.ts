export { RecipeActionsSheet } from './recipe-actions-sheet';
export { shareRecipe } from './share-recipe';
