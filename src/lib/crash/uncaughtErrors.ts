/** Hears of an error that nothing caught, just before React Native ends the app for it. */
export function onUncaughtError(listener: (error: unknown) => void): () => void {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    standard(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(standard);
}
