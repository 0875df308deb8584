export * from './account';
export * from './duo';
export type * from './events';
export * from './feed';
export * from './fields';
