import { screen } from '@testing-library/react-native';
import { PEANUT_BUTTER, renderOnlineApp, scanBarcode, UNKNOWN_BARCODE } from '../support/onlineFixtures';

test('shows the paywall when a free user scans after 10 scans in a month', async () => {
  const app = await renderOnlineApp({
    route: 'Scanner',
    seedData: ({ actions }) =>
      Promise.all(Array.from({ length: 10 }, () => actions.online.lookUpBarcode(UNKNOWN_BARCODE))),
  });
  expect(screen.getByText('No free scans left this month')).toBeOnTheScreen();

  await scanBarcode(app, PEANUT_BUTTER.barcode);

  expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'unlimitedScans' } });
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});
