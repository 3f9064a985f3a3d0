import { getExerciseById } from '@thyme-left/domain/workouts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { getArtworkTint } from '../../../utils/artworkTint';
import { BodyFigure } from './BodyFigure';
import { CLOSE_UP_BY_MUSCLE } from './bodyPaths';

/** A decorative close-up of the muscles that an exercise works. */
export const MuscleThumbnail = memo(function MuscleThumbnail({ exerciseId, size = 52 }) {
  const { colors, isDark } = useTheme();
  const { muscle, secondaryMuscles } = getExerciseById(exerciseId);
  const backgroundColor = isDark ? colors.successFill : getArtworkTint(colors, muscle);

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <BodyFigure
        {...CLOSE_UP_BY_MUSCLE[muscle]}
        muscles={[muscle]}
        secondaryMuscles={secondaryMuscles}
        width={size}
        height={size}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: RADII.control },
});
