import { calculateVolume } from '@thyme-left/domain/workouts';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { StatGroup } from '../../common/StatGroup';

/** leadingStat, unless it is falsy, then the number of sets and their volume, unless that is 0. */
export function SetTotals({ leadingStat, sets }) {
  const { t } = useTranslation();
  const { formatVolume } = useWorkoutText();
  const stats = compact([
    leadingStat,
    { value: sets.length, label: t('workouts.stats.sets', { count: sets.length }) },
    calculateVolume(sets) > 0 && { value: formatVolume(sets), label: t('workouts.stats.volume') },
  ]);

  return <StatGroup stats={stats} />;
}
