export { type ApiClient, configureApi, getApi } from './api-client';
export { AppError, hasErrorCode, parseErrorBody } from './app-error';
export { describeError } from './describe-error';
export { buildQueryKey, queryClient, useIsOnline } from './query-client';
export { serverClock } from './server-clock';
