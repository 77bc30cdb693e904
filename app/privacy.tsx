export { RouteErrorBoundary as ErrorBoundary } from '../src/components/kit';
export { PrivacyScreen as default } from '../src/components/privacy/PrivacyScreen';
