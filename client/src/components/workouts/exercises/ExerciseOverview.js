import { useTranslation } from 'react-i18next';
import { Badge } from '../../common/Badge';
import { BannerCard } from '../../common/BannerCard';
import { Row } from '../../common/Row';
import { MuscleMap } from './MuscleMap';

export function ExerciseOverview({ exercise: { name, muscle, secondaryMuscles, equipment } }) {
  const { t } = useTranslation();

  return (
    <BannerCard
      banner={<MuscleMap muscles={[muscle]} secondaryMuscles={secondaryMuscles} figureHeight={190} />}
      caption={t(`workouts.equipment.${equipment}`)}
      title={name}
    >
      <Row wraps gap="xs">
        <Badge tone="success" icon="body" label={t(`workouts.muscles.${muscle}`)} />
        {secondaryMuscles.map((secondaryMuscle) => (
          <Badge key={secondaryMuscle} label={t(`workouts.muscles.${secondaryMuscle}`)} />
        ))}
      </Row>
    </BannerCard>
  );
}
