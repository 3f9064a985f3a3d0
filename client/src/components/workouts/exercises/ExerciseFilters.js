import { EQUIPMENT, MUSCLE_GROUPS } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../common/Chip';
import { HorizontalScroller } from '../../common/HorizontalScroller';

const FILTERS = [
  { criterion: 'muscleGroup', values: MUSCLE_GROUPS },
  { criterion: 'equipment', values: EQUIPMENT },
];

/** A row of chips for each criterion. Pressing the selected chip clears its criterion. */
export function ExerciseFilters({ criteria, onChange }) {
  const { t } = useTranslation();

  return FILTERS.map(({ criterion, values }) => (
    <HorizontalScroller key={criterion}>
      {values.map((value) => {
        const isSelected = criteria[criterion] === value;
        return (
          <Chip
            key={value}
            label={t(`workouts.${criterion}.${value}`)}
            isSelected={isSelected}
            onPress={() => onChange({ ...criteria, [criterion]: isSelected ? null : value })}
          />
        );
      })}
    </HorizontalScroller>
  ));
}
