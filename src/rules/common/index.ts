export * from './collections';
export * from './dates';
export * from './memoize';
export * from './names';
export * from './random';
export * from './roundRobin';
export * from './text';
