import { createValueAxis } from '../../src/utils/chartAxis';

test.each([
  { values: [0, 109], expectedTicks: [0, 50, 100, 150] },
  { values: [0, 3], expectedTicks: [0, 1, 2, 3] },
  { values: [132.5, 147.5], expectedTicks: [130, 135, 140, 145, 150] },
  { values: [0, 0], expectedTicks: [0, 1] },
])('covers $values with round ticks', ({ values, expectedTicks }) => {
  expect(createValueAxis(values).ticks).toEqual(expectedTicks);
});

test('places a value between the first and the last tick', () => {
  expect(createValueAxis([0, 109]).getRatio(75)).toBe(0.5);
});
