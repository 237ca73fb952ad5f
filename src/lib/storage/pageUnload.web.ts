/** Has the browser ask before the page closes or reloads, whenever `mustAsk` says so. */
export function onPageUnload(mustAsk: () => boolean): () => void {
  const listener = (event: BeforeUnloadEvent) => {
    if (mustAsk()) event.preventDefault();
  };
  window.addEventListener('beforeunload', listener);
  return () => window.removeEventListener('beforeunload', listener);
}
