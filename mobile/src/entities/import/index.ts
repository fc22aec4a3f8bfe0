export { getFailureAppearance } from './model/failure-appearance';
export {
  isImportRunning,
  useDismissImport,
  useImportJob,
  useImportJobs,
  useStartImport,
} from './hooks/use-imports';
export {
  addWaitingShare,
  removeWaitingShare,
  useWaitingShares,
  waitingShareStore,
} from './store/waiting-share-store';
