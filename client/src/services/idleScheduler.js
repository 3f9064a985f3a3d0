/** schedule runs callback when the JavaScript thread has no other work, and returns a function that cancels it. */
export function createIdleScheduler() {
  function schedule(callback) {
    const handle = requestIdleCallback(() => callback());
    return () => cancelIdleCallback(handle);
  }

  return { schedule };
}
