export { RouteErrorBoundary as ErrorBoundary } from '../../src/components/kit';
export { WizardScreen as default } from '../../src/components/wizard/WizardScreen';
