export function startErrorLogSubscriber({ services, actions }) {
  return services.errorMonitor.subscribe(actions.privacy.recordError);
}
