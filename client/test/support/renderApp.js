import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openRoute } from '../../../dev/preview/openRoute';
import { App } from '../../src/App';
import { createTestServices, startTestRuntime } from './testRuntime';

/**
 * Stores profile and whatever seedData(runtime) writes, then starts the whole app on that data and opens route.
 * Resolves to the app's runtime with navigation and navigateToRoute(route, params).
 */
export async function renderApp({
  now,
  services = createTestServices({ now }),
  profile,
  hasPlus = false,
  seedData,
  route,
  params,
} = {}) {
  if (hasPlus) {
    await services.billing.purchase('yearly');
  }
  const seedRuntime = await startTestRuntime({ services, profile });
  await seedData?.(seedRuntime);
  seedRuntime.stop();
  await seedRuntime.database.waitUntilIdle();

  const onReady = jest.fn();
  render(<App services={services} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  const [{ runtime, navigation, error }] = onReady.mock.calls[0];
  if (error) {
    throw error;
  }

  const navigateToRoute = (routeName, routeParams) => runInAct(() => openRoute(navigation, routeName, routeParams));
  await (route ? navigateToRoute(route, params) : runInAct(() => {}));
  return { ...runtime, navigation, navigateToRoute };
}

/** Runs a change from outside the user interface, and renders the database work that it starts. */
export function runInAct(change) {
  return act(async () => {
    await change();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function pressControl(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await runInAct(() => {
    fireEvent.press(element);
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await runInAct(() => fireEvent.changeText(input, text));
}
