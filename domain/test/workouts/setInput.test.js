import * as fc from 'fast-check';
import { applySetInput, createSetFormSchema, getDisplayWeight, toSetFormValues } from '../../src/workouts/index.js';

const OPTIONS = { exerciseId: 'bench_press', weightUnit: 'kg', decimalSeparator: '.' };

function parseTexts(texts, options) {
  return createSetFormSchema({ ...OPTIONS, ...options }).safeParse({ weight: '60', reps: '8', ...texts });
}

function getErrorKey(texts, options) {
  return parseTexts(texts, options).error?.issues[0].message;
}

describe('createSetFormSchema', () => {
  test.each(['62.5', '62,5', ' 62 1/2 ', '62½'])('reads the weight %j as 62.5', (weight) => {
    expect(parseTexts({ weight }).data).toEqual({ weight: 62.5, reps: 8 });
  });

  test.each([
    ['weight', '', 'required'],
    ['weight', '-20', 'negative'],
    ['weight', 'heavy', 'invalid'],
    ['weight', '701', 'tooHigh'],
    ['reps', '', 'invalid'],
    ['reps', '0', 'invalid'],
    ['reps', '-8', 'invalid'],
    ['reps', '7.5', 'invalid'],
    ['reps', '501', 'tooHigh'],
  ])('rejects %s %j as %s', (fieldName, text, reason) => {
    expect(getErrorKey({ [fieldName]: text })).toBe(`workouts.errors.${fieldName}.${reason}`);
  });

  test('converts the weight limit to pounds', () => {
    expect(getErrorKey({ weight: '1,543' }, { weightUnit: 'lb' })).toBeUndefined();
    expect(getErrorKey({ weight: '1,544' }, { weightUnit: 'lb' })).toBe('workouts.errors.weight.tooHigh');
  });

  test('accepts an empty weight for a bodyweight exercise', () => {
    expect(parseTexts({ weight: '' }, { exerciseId: 'pull_up' }).data).toEqual({ weight: 0, reps: 8 });
  });

  test.each(['90', '1:30'])('reads the duration %j as 90 seconds', (seconds) => {
    expect(parseTexts({ weight: '', seconds }, { exerciseId: 'plank' }).data).toEqual({ weight: 0, seconds: 90 });
  });

  test('rejects a duration above one hour', () => {
    expect(getErrorKey({ seconds: '3601' }, { exerciseId: 'plank' })).toBe('workouts.errors.seconds.tooHigh');
  });
});

describe('weight units', () => {
  test('rounds only a converted weight', () => {
    const set = { weight: 61.25, weightUnit: 'kg' };

    expect(getDisplayWeight(set, 'kg')).toBe(61.25);
    expect(getDisplayWeight(set, 'lb')).toBe(135);
  });

  test('stores a changed weight in the unit in which it was typed', () => {
    expect(applySetInput({ weight: 100, weightUnit: 'kg' }, { weight: 225 }, 'lb')).toEqual({
      weight: 225,
      weightUnit: 'lb',
    });
  });

  test('keeps any set unchanged when its form is submitted unedited in either unit and locale', () => {
    const unit = fc.constantFrom('kg', 'lb');
    const anySet = fc.record({
      weight: fc.nat(70_000).map((value) => value / 100),
      weightUnit: unit,
      reps: fc.constant(5),
    });
    const anyOptions = fc.record({ weightUnit: unit, decimalSeparator: fc.constantFrom('.', ',') });

    fc.assert(
      fc.property(anySet, anyOptions, (set, options) => {
        const { data: input } = parseTexts(toSetFormValues(set, { ...OPTIONS, ...options }), options);

        expect(applySetInput(set, input, options.weightUnit)).toEqual(set);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
