import { screen } from '@testing-library/react-native';
import { PAID_FEATURES } from '@thyme-left/domain/account';
import { noop } from 'es-toolkit';
import { FEATURE_EMOJIS } from '../../src/constants/plus';
import accountTexts from '../../src/locales/en/account.json';
import { createBilling } from '../../src/services/billing';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { createTestServices } from '../support/testRuntime';
import { waitForReminders } from '../support/waitForReminders';

const START_TRIAL = 'Start 7-day free trial';

function getEntitlement({ stores }) {
  return stores.device.getState().entitlement;
}

test('every paid feature has pictures and texts', () => {
  expect(Object.keys(FEATURE_EMOJIS)).toEqual(Object.keys(PAID_FEATURES));
  expect(Object.keys(accountTexts.features)).toEqual(Object.keys(PAID_FEATURES));
});

describe('the paywall', () => {
  test('dates the reminder and the first charge of the selected plan', async () => {
    await renderApp({ now: '2027-01-11T12:00', route: 'Paywall' });

    await pressControl(/Monthly/, 'radio');

    expect(screen.getByText('Sat, Jan 16')).toBeOnTheScreen();
    expect(screen.getByText('Mon, Jan 18')).toBeOnTheScreen();
    expect(screen.getByText('7 days free, then $3.99 a month. Renews automatically.')).toBeOnTheScreen();
  });

  test('starts the trial of the selected plan and returns to the previous screen', async () => {
    const app = await renderApp({ route: 'Subscription' });
    await pressControl('See plans');

    await pressControl(/Monthly/, 'radio');
    await pressControl(START_TRIAL);

    expect(await screen.findByText('Trial ends Jan 18, 2027')).toBeOnTheScreen();
    expect(getEntitlement(app)).toMatchObject({ active: true, plan: 'monthly' });
  });

  test('offers no second trial after Plus has ended', async () => {
    const app = await renderApp({ hasPlus: true, seedData: ({ services }) => services.billing.expireSubscription() });
    await app.navigateToRoute('Paywall');
    expect(screen.queryByText('How your trial works')).not.toBeOnTheScreen();

    await pressControl('Subscribe');

    expect(getEntitlement(app)).toMatchObject({ active: true, trialEndsAt: null });
  });

  test('shows a spinner and ignores further taps while the store is slow', async () => {
    const app = await renderApp({ route: 'Paywall' });
    const purchase = jest.spyOn(app.services.billing, 'purchase').mockReturnValue(new Promise(noop));

    await pressControl(START_TRIAL);
    await pressControl(START_TRIAL);

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeBusy();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('leaves the tier unchanged when the store refuses', async () => {
    const app = await renderApp({ route: 'Paywall' });
    app.services.billing.setRefusing(true);

    await pressControl(START_TRIAL);

    expect(await screen.findByText(/The store didn't complete that/)).toBeOnTheScreen();
    expect(getEntitlement(app).active).toBe(false);
  });

  test('explains that the production build has no store', async () => {
    await renderApp({ services: { ...createTestServices(), billing: createBilling() }, route: 'Paywall' });

    await pressControl(START_TRIAL);

    expect(await screen.findByText(/Plus can't be bought in this version/)).toBeOnTheScreen();
  });

  test('restores a purchase that was made on another phone', async () => {
    const app = await renderApp({ route: 'Paywall' });
    await app.services.billing.purchase('yearly');

    await pressControl('Restore purchase');

    expect(await screen.findByText('Welcome to Plus')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderApp({ route: 'Paywall' });

    await pressControl('Restore purchase');

    expect(await screen.findByText("We didn't find a purchase to restore.")).toBeOnTheScreen();
  });
});

describe('the subscription screen', () => {
  test('shows the price that follows the trial', async () => {
    await renderApp({ hasPlus: true, route: 'Subscription' });

    expect(screen.getByText('$29.99 a year after the trial')).toBeOnTheScreen();
  });

  test('shows no price once renewal is off', async () => {
    await renderApp({ hasPlus: true, route: 'Subscription' });

    await pressControl(/Manage or cancel/);
    await screen.findByText('Plus is canceled');

    expect(screen.queryByText(/\$29\.99/)).not.toBeOnTheScreen();
  });

  test('rewrites the trial reminder once renewal is off', async () => {
    const app = await renderApp({ hasPlus: true, route: 'Subscription' });

    await pressControl(/Manage or cancel/);
    await runInAct(() => waitForReminders(app));

    expect(app.services.notifier.listPending()).toContainEqual(
      expect.objectContaining({ id: 'trial:ending', body: expect.stringContaining("you won't be charged") }),
    );
  });

  test('shows the renewal date after the trial', async () => {
    const app = await renderApp({ hasPlus: true, route: 'Subscription' });

    await runInAct(() => app.services.clock.advance({ days: 8 }));

    expect(await screen.findByText('Renews Jan 18, 2028')).toBeOnTheScreen();
  });

  test('keeps a canceled Plus until its period ends', async () => {
    const app = await renderApp({ hasPlus: true, route: 'Subscription' });

    await pressControl(/Manage or cancel/);
    expect(await screen.findByText('Yours until Jan 18, 2027')).toBeOnTheScreen();

    await runInAct(() => app.services.clock.advance({ days: 7 }));
    expect(await screen.findByText('Plus has ended')).toBeOnTheScreen();
  });
});
