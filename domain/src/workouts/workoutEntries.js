import { pick, range } from 'es-toolkit';
import { MAX_SET_COUNT } from './constants.js';
import { getCountField, getExerciseById } from './exercises.js';
import { createDefaultTarget } from './programs.js';
import { setResultSchema } from './recordSchemas.js';
import { getSetResult } from './sets.js';
import { applySetInput, toKilograms } from './weight.js';

/**
 * Returns an exercise of an active workout, whose sets repeat previousSets, those of its latest workout.
 * target is { exerciseId, setCount?, targetCount? }, and targetCount applies only when previousSets is empty.
 */
export function createEntry({ target, previousSets, weightUnit, createId }) {
  const { exerciseId } = target;
  const defaultTarget = createDefaultTarget(exerciseId);
  const previousResults = previousSets.map(getSetResult);
  const setCount = target.setCount ?? (previousSets.length || defaultTarget.setCount);
  const lastResult = previousResults.at(-1) ?? createFirstResult({ ...defaultTarget, ...target }, weightUnit);
  return {
    exerciseId,
    previousSets: previousResults,
    sets: range(setCount).map((index) => createSet(previousResults[index] ?? lastResult, createId())),
  };
}

/** Appends a set that repeats the last one, unless entry has MAX_SET_COUNT sets. */
export function appendSet(entry, setId) {
  const isFull = entry.sets.length >= MAX_SET_COUNT;
  return isFull ? entry : { ...entry, sets: [...entry.sets, createSet(entry.sets.at(-1), setId)] };
}

/** An entry keeps at least one set. */
export function removeLastSet(entry) {
  return entry.sets.length === 1 ? entry : { ...entry, sets: entry.sets.slice(0, -1) };
}

/** Applies input as applySetInput does. A new weight carries over to the later unlogged sets that had the old one. */
export function editSet(entry, { setId, input, weightUnit }) {
  const editedIndex = entry.sets.findIndex((set) => set.id === setId);
  if (editedIndex === -1) {
    return entry;
  }
  const originalSet = entry.sets[editedIndex];
  const editedSet = applySetInput(originalSet, input, weightUnit);
  const laterSets = entry.sets.slice(editedIndex + 1).map((set) => {
    const inheritsWeight = !set.isLogged && toKilograms(set) === toKilograms(originalSet);
    return inheritsWeight ? { ...set, ...pick(editedSet, ['weight', 'weightUnit']) } : set;
  });
  return { ...entry, sets: [...entry.sets.slice(0, editedIndex), editedSet, ...laterSets] };
}

/** Throws a ZodError when the set is incomplete or out of range. */
export function markSetLogged(entry, setId) {
  return updateSet(entry, setId, (set) => ({ ...set, ...setResultSchema.parse(set), isLogged: true }));
}

export function markSetUnlogged(entry, setId) {
  return updateSet(entry, setId, (set) => ({ ...set, isLogged: false }));
}

function updateSet(entry, setId, update) {
  return { ...entry, sets: entry.sets.map((set) => (set.id === setId ? update(set) : set)) };
}

function createSet(result, id) {
  return { ...getSetResult(result), id, isLogged: false };
}

/** A weighted exercise has no weight until the user enters one. */
function createFirstResult({ exerciseId, targetCount }, weightUnit) {
  const weight = getExerciseById(exerciseId).kind === 'weighted' ? null : 0;
  return { weight, weightUnit, reps: null, seconds: null, [getCountField(exerciseId)]: targetCount };
}
