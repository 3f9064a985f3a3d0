/** An idle scheduler whose callbacks run only when a test calls runPendingCallbacks. */
export function createFakeIdleScheduler() {
  const pendingCallbacks = new Set();

  function schedule(callback) {
    pendingCallbacks.add(callback);
    return () => pendingCallbacks.delete(callback);
  }

  function runPendingCallbacks() {
    const callbacks = [...pendingCallbacks];
    pendingCallbacks.clear();
    callbacks.forEach((callback) => callback());
  }

  return { schedule, runPendingCallbacks };
}
