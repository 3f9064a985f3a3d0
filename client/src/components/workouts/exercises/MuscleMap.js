import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import { getArtworkTint } from '../../../utils/artworkTint';
import { Picture } from '../../common/Picture';
import { Row } from '../../common/Row';
import { BodyFigure } from './BodyFigure';

const SIDES = ['front', 'back'];

/** A tinted banner with both sides of the body, and the picture of emoji between them when it is given. */
export function MuscleMap({ muscles, secondaryMuscles, emoji, figureHeight = 140 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList } = useFormat();
  const muscleNames = formatList(muscles.map((muscle) => t(`workouts.muscles.${muscle}`)));
  const [frontFigure, backFigure] = SIDES.map((side) => (
    <BodyFigure
      key={side}
      side={side}
      muscles={muscles}
      secondaryMuscles={secondaryMuscles}
      width={figureHeight / 2}
      height={figureHeight}
    />
  ));

  return (
    <Row
      accessible
      role="img"
      aria-label={t('workouts.exercise.muscleMap', { muscles: muscleNames })}
      gap="lg"
      justify="center"
      style={[styles.banner, { backgroundColor: getArtworkTint(colors, muscles.join()) }]}
    >
      {frontFigure}
      {emoji && <Picture emoji={emoji} size={88} />}
      {backFigure}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACE.md },
});
