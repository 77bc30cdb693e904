export * from './automaticActions';
export * from './changedResult';
export * from './createEvent';
export * from './entries';
export * from './labels';
export * from './lock';
