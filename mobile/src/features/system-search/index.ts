export { startSystemSearchUpdates, updateSystemSearch } from './system-search';
