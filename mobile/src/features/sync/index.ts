export { monitorConnectivity } from './connectivity';
export { syncEverything, syncRecipesNow } from './sync-tasks';
export { useAutomaticSync } from './use-automatic-sync';
