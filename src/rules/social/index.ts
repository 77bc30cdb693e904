export * from './socialFixtures';
