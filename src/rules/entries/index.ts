export * from './categories';
export * from './pairPlayers';
export * from './strength';
