export {
  deleteAccountAndData,
  endSession,
  restoreSession,
  countUnsyncedChanges,
  signIn,
  signOut,
} from './session';
