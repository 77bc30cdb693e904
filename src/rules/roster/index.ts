export * from './describePlayer';
export * from './playerFields';
