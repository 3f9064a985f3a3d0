export function startNetworkSubscriber({ services, stores }) {
  return services.networkMonitor.subscribe((isOnline) => stores.network.setState({ isOnline }));
}
