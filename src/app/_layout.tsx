export { AppRoot as default } from '@/components/shell/AppRoot';
export { BareErrorScreen as ErrorBoundary } from '@/components/shell/BareErrorScreen';

// A link or a reload deep into the app still has the list to go back to.
export const unstable_settings = { anchor: '(projects)' };
