export { EditorScreen as default } from '@/components/editor/EditorScreen';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

// A sheet has no boundary of its own, so its error replaces the screen behind it too.
export const unstable_settings = { anchor: 'index', screenErrorBoundary: null };
