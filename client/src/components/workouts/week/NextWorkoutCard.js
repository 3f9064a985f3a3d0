import { getExerciseById, getWorkedMuscles } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/AppText';
import { BannerCard } from '../../common/BannerCard';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { Row } from '../../common/Row';
import { MuscleMap } from '../exercises/MuscleMap';
import { getProgramPicture } from '../programs/programPicture';

/** The next day of program, with chips that choose another. onStart receives the fields of startWorkout. */
export function NextWorkoutCard({ program, onStart }) {
  const { t } = useTranslation();
  const [dayIndex, setDayIndex] = useState(program.nextDayIndex);
  const day = program.days[dayIndex];
  const caption =
    dayIndex === program.nextDayIndex ? t('workouts.week.upNext', { program: program.name }) : program.name;

  return (
    <BannerCard
      banner={<MuscleMap {...getWorkedMuscles(day.targets)} emoji={getProgramPicture(program)} />}
      caption={caption}
      title={day.name}
    >
      <AppText color="secondaryText">
        {day.targets.map((target) => getExerciseById(target.exerciseId).name).join(' · ')}
      </AppText>
      {program.days.length > 1 && (
        <Row wraps>
          {program.days.map(({ name }, index) => (
            <Chip key={index} label={name} isSelected={index === dayIndex} onPress={() => setDayIndex(index)} />
          ))}
        </Row>
      )}
      <Button
        icon="play"
        label={t('workouts.start')}
        onPress={() => onStart({ ...day, programId: program.id, dayIndex })}
      />
    </BannerCard>
  );
}
