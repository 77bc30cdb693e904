export * from './refreshLeague';
