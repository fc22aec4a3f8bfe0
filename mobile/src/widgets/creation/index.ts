export { AssistantAvailability, useCanUseAssistant } from './assistant-availability';
export { CreateSheet } from './create-sheet';
export { CreateTiles } from './create-tiles';
export { DraftRequestScreen } from './draft-request-screen';

export { WishPicker } from './wish-picker';
