export * from './calendar';
export * from './characters';
export * from './duoCode';
export * from './forfeits';
export * from './limits';
export * from './pro';
export * from './refusals';
export * from './results';
export * from './sessions';
export * from './text';
export * from './trophies';
export * from './vocabulary';
export * from './week';
// Types only: the schemas stay behind './wire', so that zod is not bundled into the app.
export type * from './wire';
