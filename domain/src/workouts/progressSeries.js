import { sumBy } from 'es-toolkit';
import { getCountField, getExerciseById } from './exercises.js';
import { calculateVolume, estimateOneRepMax, getRepsOrSeconds, groupSetsByWorkout } from './sets.js';
import { toKilograms } from './weight.js';

const WEIGHT_METRICS = {
  oneRepMax: (sets) => Math.max(...sets.map(estimateOneRepMax)),
  volume: calculateVolume,
};

const COUNT_METRICS = {
  bestCount: (sets) => Math.max(...sets.map(getRepsOrSeconds)),
  totalCount: (sets) => sumBy(sets, getRepsOrSeconds),
};

/**
 * Returns the chart series of one exercise, [{ metric, unit, points: [{ date, value }] }], where unit is 'kg', 'reps'
 * or 'seconds'. records and setLogs are in chronological order.
 */
export function listProgressSeries({ exerciseId, records, setLogs }) {
  const isWeighted = getExerciseById(exerciseId).kind === 'weighted';
  const setsByWorkout = groupSetsByWorkout(setLogs);
  const workoutSeries = Object.entries(isWeighted ? WEIGHT_METRICS : COUNT_METRICS).map(([metric, measureSets]) => ({
    metric,
    unit: isWeighted ? 'kg' : getCountField(exerciseId),
    points: setsByWorkout.map((sets) => ({ date: sets[0].date, value: measureSets(sets) })),
  }));
  return [createRecordSeries(exerciseId, records), ...workoutSeries];
}

function createRecordSeries(exerciseId, records) {
  const hasWeightChanged = new Set(records.map(toKilograms)).size > 1;
  const getValue = hasWeightChanged ? toKilograms : getRepsOrSeconds;
  return {
    metric: 'records',
    unit: hasWeightChanged ? 'kg' : getCountField(exerciseId),
    points: records.map((record) => ({ date: record.date, value: getValue(record) })),
  };
}
