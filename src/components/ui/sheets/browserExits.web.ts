import { onPageUnload } from '@/lib/storage/pageUnload';

/** Holds back the browser's Back, Reload and Close, of which the navigator hears too late. */
export function guardBrowserExits(mustStay: () => boolean, onHeld: () => void): () => void {
  function onNavigate(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.cancelable || !mustStay()) return;
    event.preventDefault();
    onHeld();
  }

  // A browser without the Navigation API cannot hold Back.
  window.navigation?.addEventListener('navigate', onNavigate);
  const stopGuardingUnload = onPageUnload(mustStay);
  return () => {
    window.navigation?.removeEventListener('navigate', onNavigate);
    stopGuardingUnload();
  };
}
