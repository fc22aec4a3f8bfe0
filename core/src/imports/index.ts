export * from './import-job.ts';
export * from './instagram-link.ts';
