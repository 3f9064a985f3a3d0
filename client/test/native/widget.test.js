import { resetSystemState, systemState } from './expoWidgetsMock';
import { flattenObject, isNil } from 'es-toolkit';
import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';
import { createWidget } from '../../src/services/widget';
import { WIDGET_NAME } from '../../src/widgets/widgetTimeline';
import { setTimeZone } from '../support/timeZone';
import { createTimeline } from './nativeFixtures';
import { evaluateLayout, listModifiers, listNodes, listTexts, listUnsupportedTypes } from './widgetRuntime';

beforeEach(resetSystemState);

async function renderWidget({ timeline = createTimeline(), ...environment } = {}) {
  await createWidget().setTimeline(timeline);
  const props = systemState.timeline[0]?.props ?? {};
  const defaults = { colorScheme: 'light', widgetRenderingMode: 'fullColor' };
  return evaluateLayout(systemState.layoutByName[WIDGET_NAME], props, { ...defaults, ...environment });
}

function listModifierColors(node, modifierType) {
  return listModifiers(node)
    .filter(({ $type }) => $type === modifierType)
    .map(({ style }) => style.color);
}

test('shows the streak, the freezes and what expires next', async () => {
  expect(listTexts(await renderWidget()).join(' ')).toBe(
    '12 day streak 1 freeze Use next 🥑 Avocado Today 🥬 Spinach 1 day left 🥛 Milk 7 days left',
  );
});

test('says what to do when no food has a date', async () => {
  const widget = await renderWidget({ timeline: createTimeline({ pantryItems: [] }) });

  expect(listTexts(widget).at(-1)).toMatch(/^Add food with a date/);
});

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('has the background of the %s theme', async (colorScheme, { colors }) => {
  expect(listModifierColors(await renderWidget({ colorScheme }), 'containerBackground')).toEqual([colors.surface]);
});

test('has no fill behind its text on a tinted home screen', async () => {
  const widget = await renderWidget({ widgetRenderingMode: 'accented' });

  expect(new Set(listModifierColors(widget, 'background'))).toEqual(new Set(['clear']));
});

test('renders a placeholder without props', async () => {
  expect(listModifierColors(await renderWidget({ timeline: [] }), 'containerBackground')).toEqual(['green']);
});

test('links to the streak and to the pantry', async () => {
  const destinations = listNodes(await renderWidget()).flatMap(({ props }) => props.destination ?? []);

  expect(destinations).toEqual(['thymeleft://streak', 'thymeleft://pantry']);
});

test('uses only views and modifiers that the extension implements', async () => {
  expect(listUnsupportedTypes(await renderWidget())).toEqual([]);
});

test('entries start at local midnight across a clock change', async () => {
  setTimeZone('America/New_York');

  await createWidget().setTimeline(createTimeline({ today: '2027-03-14' }));

  expect(systemState.timeline.slice(0, 2).map(({ timestamp }) => new Date(timestamp).toISOString())).toEqual([
    '2027-03-14T05:00:00.000Z',
    '2027-03-15T04:00:00.000Z',
  ]);
});

test('entries contain no null, which UserDefaults cannot store', async () => {
  const pantryItems = [{ id: 'relish', name: "Rosalind's secret", qty: 1, expiresOn: '2027-01-12' }];

  await createWidget().setTimeline(createTimeline({ pantryItems, streak: null }));

  expect(Object.values(flattenObject({ timeline: systemState.timeline })).filter(isNil)).toHaveLength(0);
});
