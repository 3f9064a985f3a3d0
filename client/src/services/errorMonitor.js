/** subscribe calls listener(error) for each uncaught error, and waits for it before React Native ends the app. */
export function createErrorMonitor() {
  function subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => listener(error).finally(() => defaultHandler(error, isFatal)));
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }

  return { subscribe };
}
