import { delay } from 'es-toolkit';

/** Time for three tries of STOP. A broken app should not run on for longer. */
const LAST_WORDS_MS = 1500;

/** Hears of an error that nothing caught. React Native ends the app for it only afterwards. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): () => void {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const done = Promise.race([listener(error), delay(LAST_WORDS_MS)]);
    void done.finally(() => standard(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(standard);
}
