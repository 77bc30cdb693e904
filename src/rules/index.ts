// The public interface of the rules. Code outside this directory imports only from here.
export * from './common';
export * from './day';
export * from './draws';
export * from './entries';
export * from './events';
export * from './league';
export * from './model';
export * from './refreshEvent';
export * from './roster';
export * from './schedule';
export * from './scoring';
export * from './social';
export * from './standings';
export * from './summary';
export * from './tournament';
