export * from './courts';
export * from './editDetails';
export * from './eventFixtures';
export * from './lifecycle';
export * from './moves';
export * from './orderOfPlay';
export * from './progress';
