export * from './account';
export * from './common';
export * from './cookbook';
export * from './cooking';
export * from './drafting';
export * from './importing';
export * from './prompts';
