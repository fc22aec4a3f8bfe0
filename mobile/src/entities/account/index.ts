export {
  createSession,
  deleteAccount,
  deleteSession,
  fetchAccount,
  requestSignInCode,
  updateAccount,
} from './api/account-api';
export {
  accountStore,
  clearCredentials,
  getSessionToken,
  loadSessionToken,
  storeSessionToken,
  useUser,
} from './store/account-store';

export { codeRequestStore, getAwaitedEmail, setAwaitedEmail } from './store/code-request-store';
