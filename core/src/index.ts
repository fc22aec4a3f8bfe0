export * from './account/index.ts';
export * from './amounts/index.ts';
export * from './assistant/index.ts';
export * from './common/index.ts';
export * from './imports/index.ts';
export * from './recipe/index.ts';
export * from './usage/index.ts';
