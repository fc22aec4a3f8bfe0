export { askAssistant } from './api/assistant-api';
export type { AskAssistant, AssistantInput } from './model/assistant-input';
export { type DraftHistory, draftHistory } from './store/draft-history';
export { typedInputStore, useTypedInput } from './store/typed-input-store';
