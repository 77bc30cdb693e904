export * from './clearWarning';
export * from './formatScore';
export * from './judgeScore';
export * from './judgeSet';
export * from './matchFormats';
export * from './tallyScore';
export * from './validateScore';
