export * from './describePlayer';
export * from './matchRoster';
export * from './planImport';
export * from './playerFields';
export * from './readRoster';
export type { PastedPlayer, RosterProblem, RosterReading } from './rosterReading';
