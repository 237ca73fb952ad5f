export function onUncaughtError(listener: (error: unknown) => void): () => void {
  // An event without an error is only a browser's remark, such as a ResizeObserver's.
  const onError = ({ error }: ErrorEvent) => error && listener(error);
  window.addEventListener('error', onError);
  return () => window.removeEventListener('error', onError);
}
