export { appendMessages, buildDraft } from './build-draft.ts';
export { checkRecipe } from './checks/check-recipe.ts';
export { checkWishes } from './checks/wishes.ts';
export { createFault, type Fault } from './fault.ts';
export { loadPrompt } from './load-prompt.ts';
export { createReplyFormat } from './reply-format.ts';
export {
  IMPORT_FORMAT,
  type ImportedRecipe,
  type ImportReply,
  writeImportedRecipe,
} from './write-imported-recipe.ts';
export {
  writeRecipe,
  type WriterReport,
  type WriterResult,
  type WriterTask,
} from './write-recipe.ts';
export {
  replyTextSchema,
  type WrittenIngredient,
  writtenIngredientSchema,
  type WrittenRecipe,
  writtenRecipeSchema,
  type WrittenStep,
} from './written-recipe.ts';
