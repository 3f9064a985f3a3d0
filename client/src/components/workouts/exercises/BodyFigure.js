import { MUSCLES } from '@thyme-left/domain/workouts';
import { pick } from 'es-toolkit';
import { G, Path, Svg } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { MUSCLE_PATHS_BY_SIDE, OUTLINE_PATH } from './bodyPaths';

const FULL_BODY_VIEW_BOX = '-50 0 100 200';
const HALF_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];
const OUTLINE_OPACITY = 0.4;
const SECONDARY_OPACITY = 0.35;

/** Draws side, 'front' or 'back', with muscles in a strong color and secondaryMuscles in a light one. */
export function BodyFigure({ side, muscles, secondaryMuscles, width, height, viewBox = FULL_BODY_VIEW_BOX }) {
  const { colors } = useTheme();

  function renderMuscles(muscleIds, fill, fillOpacity = 1) {
    const paths = Object.values(pick(MUSCLE_PATHS_BY_SIDE[side], muscleIds));
    return paths.length > 0 && <Path d={paths.join('')} fill={fill} fillOpacity={fillOpacity} />;
  }

  return (
    <Svg width={width} height={height} viewBox={viewBox}>
      {HALF_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={OUTLINE_PATH} fill={colors.surface} stroke={colors.secondaryText} strokeOpacity={OUTLINE_OPACITY} />
          {renderMuscles(MUSCLES, colors.track)}
          {renderMuscles(secondaryMuscles, colors.accent, SECONDARY_OPACITY)}
          {renderMuscles(muscles, colors.success)}
        </G>
      ))}
    </Svg>
  );
}
