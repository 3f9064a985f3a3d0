import { once, sortBy } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { tokenizeFoodText } from '../foods/normalizeFoodName.js';
import { MUSCLES_BY_GROUP, MUSCLE_GROUPS } from './constants.js';
import { EXERCISES, getExerciseById } from './exercises.js';

const MIN_FUZZY_TERM_LENGTH = 5;
const NAME_BOOST = 4;

const getSearchIndex = once(() => {
  const searchIndex = new MiniSearch({
    fields: ['name', 'keywords'],
    tokenize: tokenizeFoodText,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: (term) => (term.length >= MIN_FUZZY_TERM_LENGTH ? 1 : 0),
      boost: { name: NAME_BOOST },
    },
  });
  searchIndex.addAll(EXERCISES.map(toSearchDocument));
  return searchIndex;
});

/** Returns the exercises that meet every given criterion: the best match of query first, or else by name. */
export function searchExercises({ query = '', muscleGroup = null, equipment = null } = {}) {
  return listMatches(query)
    .filter((exercise) => muscleGroup === null || getMuscleGroup(exercise.muscle) === muscleGroup)
    .filter((exercise) => equipment === null || exercise.equipment === equipment);
}

function listMatches(query) {
  if (query.trim() === '') {
    return sortBy(EXERCISES, ['name']);
  }
  const results = getSearchIndex().search(query);
  return results.map((result) => getExerciseById(result.id));
}

function getMuscleGroup(muscle) {
  return MUSCLE_GROUPS.find((group) => MUSCLES_BY_GROUP[group].includes(muscle));
}

function toSearchDocument({ id, name, aliases = [], kind, equipment, muscle }) {
  const unhyphenatedName = name.replaceAll('-', '');
  const keywords = [unhyphenatedName, ...aliases, kind, equipment, muscle, getMuscleGroup(muscle)];
  return { id, name, keywords: keywords.join(' ') };
}
