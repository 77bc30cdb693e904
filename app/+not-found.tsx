import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export { RouteErrorBoundary as ErrorBoundary } from '../src/components/kit';

export default function NotFoundRoute(): ReactElement {
  return <Redirect href="/" />;
}
