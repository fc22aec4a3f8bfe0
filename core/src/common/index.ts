export * from './errors.ts';
export * from './languages.ts';
export * from './limits.ts';
export * from './primitives.ts';
export * from './quota.ts';
export * from './text.ts';
