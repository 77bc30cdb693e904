export * from './describePlayer';
export * from './matchRoster';
export * from './planImport';
export * from './playerFields';
export * from './readRoster';
export type { RosterProblem, RosterReading } from './rosterReading';
