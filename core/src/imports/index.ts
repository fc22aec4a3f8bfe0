export * from './import-job.ts';
