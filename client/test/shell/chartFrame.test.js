import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';
import { ColumnChart } from '../../src/components/charts/ColumnChart';
import { LayoutContext } from '../../src/hooks/useLayout';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const POINTS = WEEKDAYS.map((label) => ({ label, value: 100 }));

/** Returns the props of each label of a chart that is 300 points wide. */
function renderLabels(textScale) {
  render(
    <LayoutContext value={{ textScale }}>
      <ColumnChart label="Spending" points={POINTS} formatValue={String} />
    </LayoutContext>,
  );
  fireEvent(screen.getByLabelText(/^Spending/), 'layout', { nativeEvent: { layout: { width: 300 } } });
  return screen.UNSAFE_getAllByType(Text).map((label) => label.props);
}

test.each([
  [1, 11],
  [2, 22],
])('draws the labels at text scale %d in font size %d', (textScale, expectedFontSize) => {
  const fontSizes = renderLabels(textScale).map((label) => label.fontSize);

  expect(new Set(fontSizes)).toEqual(new Set([expectedFontSize]));
});

test('omits the labels that would overlap at 200% text', () => {
  const texts = renderLabels(2).map((label) => label.children);

  expect(texts.filter((text) => WEEKDAYS.includes(text))).toEqual(['Mon', 'Wed', 'Fri', 'Sun']);
});
