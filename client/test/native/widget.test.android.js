import { runHeadlessTask } from './androidModuleMocks';
import { Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';
import { createWidget } from '../../src/services/widget';
import { WIDGET_NAME } from '../../src/widgets/widgetTimeline';
import { NOW, createTimeline } from './nativeFixtures';

const createAdapter = (now = NOW) => createWidget({ clock: { now: () => new Date(now) } });
const readDrawnTrees = () => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0];
const listProps = ({ props, children = [] }) => [props, ...children.flatMap(listProps)];

function readDrawnText() {
  return listProps(readDrawnTrees().light)
    .flatMap(({ text }) => text ?? [])
    .join(' ');
}

function updateInBackground(now) {
  createAdapter(now);
  const task = { widgetAction: 'WIDGET_UPDATE', widgetName: WIDGET_NAME, widgetId: 1 };
  return runHeadlessTask('RNWidgetBackgroundTask', task);
}

afterEach(() => Paths.document.list().forEach((file) => file.delete()));

test('shows the streak, the freezes and what expires next', async () => {
  await createAdapter().setTimeline(createTimeline());

  expect(readDrawnText()).toBe('12 day streak 1 freeze Use next Avocado Today Spinach 1 day left Milk 7 days left');
});

test('draws a light and a dark layout', async () => {
  await createAdapter().setTimeline(createTimeline());

  expect(readDrawnTrees()).toMatchObject({
    light: { props: { backgroundColor: LIGHT_THEME.colors.surface } },
    dark: { props: { backgroundColor: DARK_THEME.colors.surface } },
  });
});

test('each column is a labelled link', async () => {
  await createAdapter().setTimeline(createTimeline());

  expect(listProps(readDrawnTrees().light).filter(({ clickAction }) => clickAction === 'OPEN_URI')).toMatchObject([
    { clickActionData: { uri: 'thymeleft://streak' }, accessibilityLabel: '12 day streak, 1 freeze' },
    { clickActionData: { uri: 'thymeleft://pantry' }, accessibilityLabel: expect.stringContaining('Avocado, Today') },
  ]);
});

test('a background update after midnight draws the new day from the stored timeline', async () => {
  await createAdapter().setTimeline(createTimeline());

  await updateInBackground('2027-01-12T00:10');

  expect(readDrawnText()).toBe('12 day streak 1 freeze Use next 1 to check Spinach Today Milk 6 days left');
});

test('draws the empty state before the app has been opened', async () => {
  await updateInBackground();

  expect(readDrawnText()).toMatch(/^0 day streak No freezes Use next Add food with a date/);
});

test('an empty timeline leaves no food in the stored file', async () => {
  await createAdapter().setTimeline(createTimeline());

  await createAdapter().setTimeline(createTimeline({ pantryItems: [], streak: null }));

  expect(Paths.document.list().map((file) => file.textSync())).toEqual([expect.not.stringContaining('Milk')]);
});
