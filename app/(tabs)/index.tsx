export { RouteErrorBoundary as ErrorBoundary } from '../../src/components/kit';
export { EventsScreen as default } from '../../src/components/events/EventsScreen';
