export {
  deleteAccountAndData,
  expireSession,
  restoreSession,
  sendUnsyncedChanges,
  signIn,
  signOut,
} from './session';
