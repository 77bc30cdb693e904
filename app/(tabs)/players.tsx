export { RouteErrorBoundary as ErrorBoundary } from '../../src/components/kit';
export { PlayersScreen as default } from '../../src/components/players/PlayersScreen';
