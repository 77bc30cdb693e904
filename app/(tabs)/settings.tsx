export { RouteErrorBoundary as ErrorBoundary } from '../../src/components/kit';
export { SettingsScreen as default } from '../../src/components/settings/SettingsScreen';
