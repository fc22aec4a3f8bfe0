export { backgroundRequests, usePendingDrafts } from './app-background-requests';
export type { BackgroundRequest } from './background-requests';
export type { EditorSession } from './editor-session';
export { type AssistantRequest, getInputText } from './editor-state';
export {
  changeServings,
  removeIngredient,
  removeStep,
  upsertIngredient,
  upsertStep,
} from './hand-edits';
export type { OpenDraft } from './open-draft';
export { openBlankEditor, openEditor, openEditorWithRequest, openRecipe } from './open-editor';
export { useEditorSession } from './use-editor-session';
export { useNutritionRefresh } from './use-nutrition-refresh';
