import { searchExercises } from '@thyme-left/domain/workouts';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { EmptyState } from '../../common/EmptyState';
import { SearchField } from '../../common/SearchField';
import { VirtualList } from '../../common/VirtualList';
import { ExerciseFilters } from './ExerciseFilters';

const EMPTY_CRITERIA = { query: '', muscleGroup: null, equipment: null };

/** The searchable, filterable exercise list. renderExercise(exerciseId) returns a row. */
export function ExerciseBrowser({ renderExercise, bottomPadding = 0 }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const deferredCriteria = useDeferredValue(criteria);
  const exercises = useMemo(() => searchExercises(deferredCriteria), [deferredCriteria]);

  function changeQuery(query) {
    setCriteria({ ...criteria, query });
    listRef.current?.scrollToTop();
  }

  const header = (
    <Column gap="sm" style={styles.inset}>
      <ExerciseFilters criteria={criteria} onChange={setCriteria} />
      {exercises.length > 0 ? (
        <AppText aria-live="polite" variant="caption" color="secondaryText">
          {t('workouts.exerciseCount', { count: exercises.length })}
        </AppText>
      ) : (
        <EmptyState
          emoji="🔍"
          sideEmojis={['💪', '👟', '⏱️', '💧']}
          title={t('workouts.library.empty.title')}
          message={t('workouts.library.empty.message')}
          actionLabel={t('workouts.library.empty.action')}
          onAction={() => setCriteria(EMPTY_CRITERIA)}
        />
      )}
    </Column>
  );

  return (
    <>
      <SearchField
        placeholder={t('workouts.library.search')}
        value={criteria.query}
        onChangeText={changeQuery}
        style={styles.inset}
      />
      <VirtualList
        ref={listRef}
        data={exercises}
        keyExtractor={(exercise) => exercise.id}
        renderItem={({ item }) => renderExercise(item.id)}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: bottomPadding }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
