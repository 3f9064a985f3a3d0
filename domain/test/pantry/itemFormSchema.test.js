import { createItemFormSchema, createThresholdTextSchema } from '../../src/pantry/index.js';

const schema = createItemFormSchema();

test.each([['1.5'], ['1,5'], ['1 1/2'], ['1½']])('parses the quantity %s', (qty) => {
  expect(schema.parse({ name: 'Milk', qty }).qty).toBe(1.5);
});

test.each([
  [{ name: '  ' }, 'nameRequired'],
  [{ name: 'x'.repeat(81) }, 'nameTooLong'],
  [{ qty: '0' }, 'quantityInvalid'],
  [{ qty: '-1' }, 'quantityInvalid'],
  [{ qty: 'abc' }, 'quantityInvalid'],
  [{ qty: '' }, 'quantityInvalid'],
  [{ qty: '99999999' }, 'quantityTooLarge'],
])('rejects %j with %s', (values, errorName) => {
  const { error } = schema.safeParse({ name: 'Milk', ...values });

  expect(error.issues).toMatchObject([{ path: Object.keys(values), message: `pantry.errors.${errorName}` }]);
});

test('turns the low-stock alert off for an empty threshold', () => {
  expect(createThresholdTextSchema({}).parse(' ')).toBeNull();
});

test.each(['few', '-1'])('rejects the threshold "%s"', (text) => {
  const { error } = createThresholdTextSchema({}).safeParse(text);

  expect(error.issues).toMatchObject([{ message: 'pantry.errors.thresholdInvalid' }]);
});
