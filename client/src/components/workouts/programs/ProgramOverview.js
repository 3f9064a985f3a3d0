import { getWorkedMuscles } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { useStartWorkout } from '../../../hooks/useActiveWorkout';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { AppText } from '../../common/AppText';
import { BannerCard } from '../../common/BannerCard';
import { Column } from '../../common/Column';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { ExerciseRow } from '../exercises/ExerciseRow';
import { MuscleMap } from '../exercises/MuscleMap';
import { getProgramPicture } from './programPicture';

export function ProgramOverview({ program }) {
  const { t } = useTranslation();
  const { formatTarget } = useWorkoutText();
  const startWorkout = useStartWorkout();
  const workedMuscles = getWorkedMuscles(program.days.flatMap((day) => day.targets));

  return (
    <>
      <BannerCard
        banner={<MuscleMap {...workedMuscles} emoji={getProgramPicture(program)} />}
        caption={t('workouts.programs.dayCount', { count: program.days.length })}
        title={program.name}
      >
        {Boolean(program.description) && <AppText color="secondaryText">{program.description}</AppText>}
      </BannerCard>
      {program.days.map((day, dayIndex) => (
        <Column key={dayIndex} gap="md">
          <SectionHeading
            title={t('workouts.programs.numberedDay', { number: dayIndex + 1, name: day.name })}
            actionLabel={t('workouts.programs.startDay')}
            onAction={() => startWorkout({ ...day, programId: program.id, dayIndex })}
          />
          <RowGroup>
            {day.targets.map((target) => (
              <ExerciseRow key={target.exerciseId} exerciseId={target.exerciseId} subtitle={formatTarget(target)} />
            ))}
          </RowGroup>
        </Column>
      ))}
    </>
  );
}
