export { QuotaNote } from './components/quota-note';
export { refreshQuota, setQuota, useQuota } from './hooks/use-quota';
