import { renderApp, runInAct } from './renderApp';

/**
 * Renders the app on the data of a signed-in phone. The network stays offline until the app runs, because a
 * response to the runtime that renderApp uses for seeding would change the database behind the app's stores.
 */
export async function renderSignedInApp({ services }, route) {
  const { isOnline } = services.networkMonitor.store.getState();
  services.networkMonitor.setOnline(false);
  const app = await renderApp({ services, route });
  await runInAct(() => services.networkMonitor.setOnline(isOnline));
  return app;
}
