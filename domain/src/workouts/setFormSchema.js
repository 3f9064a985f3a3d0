import { round } from 'es-toolkit';
import { z } from 'zod';
import { SECONDS_PER_MINUTE } from '../dates/timeUnits.js';
import { parseAmount } from '../units/parseAmount.js';
import { MAX_COUNT_BY_FIELD, MAX_WEIGHT_KILOGRAMS } from './constants.js';
import { getCountField, getExerciseById } from './exercises.js';
import { getDisplayWeight, toKilograms } from './weight.js';

export const WEIGHT_PRECISION = 2;

const LEADING_MINUS_SIGN = /^[-−–]/;
const MINUTES_AND_SECONDS = /^(\d+):([0-5]\d)$/;

/** Returns the schema that turns the texts of a set, { weight, reps } or { weight, seconds }, into numbers. */
export function createSetFormSchema({ exerciseId, weightUnit, decimalSeparator }) {
  const countField = getCountField(exerciseId);
  return z.object({
    weight: createWeightSchema({ isRequired: requiresWeight(exerciseId), weightUnit, decimalSeparator }),
    [countField]: createCountSchema(countField, decimalSeparator),
  });
}

/** Returns the texts that createSetFormSchema parses. An optional weight of 0 is empty. */
export function toSetFormValues(set, { exerciseId, weightUnit, decimalSeparator }) {
  const countField = getCountField(exerciseId);
  const weight = getDisplayWeight(set, weightUnit);
  const isWeightEmpty = weight === null || (weight === 0 && !requiresWeight(exerciseId));
  return {
    weight: isWeightEmpty ? '' : String(weight).replace('.', decimalSeparator),
    [countField]: String(set[countField]),
  };
}

function requiresWeight(exerciseId) {
  return getExerciseById(exerciseId).kind === 'weighted';
}

function createWeightSchema({ isRequired, weightUnit, decimalSeparator }) {
  const isWithinLimit = (weight) => toKilograms({ weight, weightUnit }) <= MAX_WEIGHT_KILOGRAMS;
  return z
    .string()
    .trim()
    .refine((text) => text !== '' || !isRequired, 'workouts.errors.weight.required')
    .refine((text) => !LEADING_MINUS_SIGN.test(text), 'workouts.errors.weight.negative')
    .transform((text) => (text === '' ? 0 : parseAmount(text, { decimalSeparator })))
    .pipe(z.number('workouts.errors.weight.invalid').refine(isWithinLimit, 'workouts.errors.weight.tooHigh'))
    .transform((weight) => round(weight, WEIGHT_PRECISION));
}

function createCountSchema(countField, decimalSeparator) {
  const parseCount = countField === 'seconds' ? parseSeconds : parseAmount;
  const invalidMessage = `workouts.errors.${countField}.invalid`;
  const countSchema = z
    .number(invalidMessage)
    .max(MAX_COUNT_BY_FIELD[countField], `workouts.errors.${countField}.tooHigh`)
    .int(invalidMessage)
    .positive(invalidMessage);
  return z
    .string()
    .trim()
    .transform((text) => parseCount(text, { decimalSeparator }))
    .pipe(countSchema);
}

/** Parses '90' or '1:30'. */
function parseSeconds(text, options) {
  const match = MINUTES_AND_SECONDS.exec(text);
  return match ? Number(match[1]) * SECONDS_PER_MINUTE + Number(match[2]) : parseAmount(text, options);
}
