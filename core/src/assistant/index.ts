export * from './pantry-list.ts';
export * from './requests.ts';
export * from './responses.ts';
