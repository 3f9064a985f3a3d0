import * as fc from 'fast-check';
import { listWeekDates } from '../../src/dates/index.js';
import {
  canSupplyLeftovers,
  exchangeSlots,
  isCellEditable,
  parseSlotId,
  reconcileLeftovers,
  skipSlot,
} from '../../src/planner/index.js';
import { MEALS } from '../../src/recipes/index.js';
import { MONDAY, createLeftoverSlot, createMealSlot } from './slotEditFixtures.js';

const DINNER = createMealSlot('2027-01-11:dinner', 'stew');
const LEFTOVER_LUNCH = createLeftoverSlot('2027-01-12:lunch', DINNER);

test.each([
  ['2027-01-11:lunch', false],
  ['2027-01-12:lunch', true],
  ['2027-01-14:dinner', true],
  ['2027-01-15:lunch', false],
])("Monday's dinner can supply leftovers at %s: %s", (slotId, expected) => {
  expect(canSupplyLeftovers(DINNER, parseSlotId(slotId))).toBe(expected);
});

test('a cooked cell is not editable on its own day', () => {
  expect(isCellEditable(DINNER, [{ ...DINNER, status: 'cooked' }], MONDAY)).toBe(false);
});

test('an empty past cell is not editable', () => {
  expect(isCellEditable(parseSlotId('2027-01-10:dinner'), [], MONDAY)).toBe(false);
});

test('exchanging two filled cells trades their meals', () => {
  const tacos = createMealSlot('2027-01-13:dinner', 'tacos');

  expect(exchangeSlots([DINNER, tacos], DINNER, tacos)).toMatchObject([
    { id: '2027-01-13:dinner', recipeId: 'stew' },
    { id: '2027-01-11:dinner', recipeId: 'tacos' },
  ]);
});

test('leftovers stay linked to a source that moves', () => {
  const [, lunch] = exchangeSlots([DINNER, LEFTOVER_LUNCH], DINNER, parseSlotId('2027-01-11:lunch'));

  expect(lunch.sourceSlotId).toBe('2027-01-11:lunch');
});

test('leftovers take the new recipe of their source', () => {
  const [, lunch] = reconcileLeftovers([{ ...DINNER, recipeId: 'curry' }, LEFTOVER_LUNCH], MONDAY);

  expect(lunch).toMatchObject({ kind: 'leftovers', recipeId: 'curry' });
});

test.each([
  ['cleared', []],
  ['skipped', [{ ...DINNER, status: 'skipped' }]],
  ['a meal out', [{ ...DINNER, kind: 'eating_out', recipeId: null }]],
])('leftovers whose source is %s are cooked in their own slot', (_, sourceSlots) => {
  const [lunch] = reconcileLeftovers([LEFTOVER_LUNCH, ...sourceSlots], MONDAY);

  expect(lunch).toMatchObject({ kind: 'recipe', recipeId: 'stew', sourceSlotId: null });
});

test('skipping a meal skips its past leftovers', () => {
  const slots = skipSlot([DINNER, LEFTOVER_LUNCH], DINNER, '2027-01-13');

  expect(slots.map((slot) => slot.status)).toEqual(['skipped', 'skipped']);
});

test('no sequence of moves loses a meal or leaves leftovers without a valid source', () => {
  const cellArbitrary = fc.record({ date: fc.constantFrom(...listWeekDates(MONDAY)), meal: fc.constantFrom(...MEALS) });
  const applyMove = (slots, [first, second]) => reconcileLeftovers(exchangeSlots(slots, first, second), MONDAY);

  fc.assert(
    fc.property(fc.array(fc.tuple(cellArbitrary, cellArbitrary), { maxLength: 40 }), (moves) => {
      const [dinner, lunch] = moves.reduce(applyMove, [DINNER, LEFTOVER_LUNCH]);

      expect(dinner.id).not.toBe(lunch.id);
      expect(lunch.kind === 'recipe' || (lunch.sourceSlotId === dinner.id && canSupplyLeftovers(dinner, lunch))).toBe(
        true,
      );
    }),
    { seed: 5 },
  );
});
