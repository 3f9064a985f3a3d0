import { screen, within } from '@testing-library/react-native';
import { listItems } from '../support/pantryFixtures';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

// Outside UTC, the clocks change in the night between today and tomorrow.
const CASES = [
  ['UTC', '2026-12-31', '2027-01-01', '2027-01-07'],
  ['America/New_York', '2027-03-13', '2027-03-14', '2027-03-20'],
  ['America/New_York', '2027-11-06', '2027-11-07', '2027-11-13'],
  ['Europe/London', '2027-03-27', '2027-03-28', '2027-04-03'],
  ['Europe/London', '2027-10-30', '2027-10-31', '2027-11-06'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-04', '2027-04-10'],
  ['Pacific/Auckland', '2027-09-25', '2027-09-26', '2027-10-02'],
];

describe.each(CASES)('in %s on %s', (timeZone, today, tomorrow, nextWeek) => {
  beforeEach(() => setTimeZone(timeZone));

  async function renderSpinachTile(time) {
    const app = await renderApp({
      now: `${today}T${time}`,
      seedData: ({ actions }) => actions.pantry.addItem({ name: 'Spinach', expiresOn: tomorrow }),
    });
    return { app, tile: within(screen.getByRole('button', { name: 'Spinach' })) };
  }

  test.each(['00:10', '23:50'])(
    'milk saved at %s without a date gets its category, its unit and today + 7',
    async (time) => {
      const app = await renderApp({ now: `${today}T${time}` });

      await pressControl('Add your first item');
      await typeText('Name', 'Milk');
      await pressControl('Save');

      expect(listItems(app)).toMatchObject([{ name: 'Milk', category: 'dairy', unit: 'carton', expiresOn: nextWeek }]);
    },
  );

  test.each(['00:10', '23:50'])('an item that expires tomorrow shows "1 day left" on Today at %s', async (time) => {
    const { tile } = await renderSpinachTile(time);

    expect(tile.getByText('1 day left')).toBeOnTheScreen();
  });

  test('that item shows "Today" once midnight has passed', async () => {
    const { app, tile } = await renderSpinachTile('23:50');

    await runInAct(() => app.services.clock.advance({ minutes: 20 }));

    expect(tile.getByText('Today')).toBeOnTheScreen();
  });

  test('its alert is at 9:00 local time', async () => {
    const { app } = await renderSpinachTile('23:50');

    const [alert] = app.services.notifier.listPending();

    expect(new Date(alert.date).toLocaleString('sv-SE', { timeZone })).toBe(`${tomorrow} 09:00:00`);
  });
});
