/**
 * Counts today as active at start, on each return to the foreground, at midnight while the app is open, when
 * onboarding ends, and after a restored backup replaces the streak.
 */
export function startProgressSubscriber({ actions, services, stores }) {
  function recordActiveDayIfDue() {
    const isInUse = stores.profile.getState().profile.isOnboarded && services.clock.isInForeground();
    const isTodayCounted = stores.progress.getState().streak?.lastActiveDate === stores.clock.getState().today;
    if (isInUse && !isTodayCounted) {
      actions.progress.recordActiveDay().catch(actions.privacy.recordError);
    }
  }

  recordActiveDayIfDue();
  const unsubscribeFunctions = [stores.clock, stores.profile, stores.progress].map((store) =>
    store.subscribe(recordActiveDayIfDue),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
