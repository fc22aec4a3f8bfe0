export { monitorConnectivity } from './connectivity';
export { syncEverything, syncRecipesNow, useRecipeSyncFailure } from './sync-tasks';
export { useAutomaticSync } from './use-automatic-sync';
