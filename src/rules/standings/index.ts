export * from './formatTable';
export * from './rankTable';
export * from './tallyTable';
