import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { getArtworkTint } from '../../../utils/artworkTint';
import { Picture } from '../../common/Picture';
import { ProgressRing } from '../../common/ProgressRing';

/** The artwork of achievement inside a ring of its progress. It is dimmed until the achievement is complete. */
export function AchievementMedal({ achievement, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { picture, progress, target, ratio, isComplete } = achievement;
  const discStyle = {
    width: size * 0.82,
    backgroundColor: isComplete ? getArtworkTint(colors, picture) : colors.mutedSurface,
  };

  return (
    <ProgressRing
      size={size}
      strokeWidth={size / 18}
      progress={ratio}
      color={isComplete ? 'warningGraphic' : 'accent'}
      label={t('progress.fraction', { progress, target })}
    >
      <View style={[styles.disc, discStyle]}>
        <Picture emoji={picture} size={size * 0.58} style={!isComplete && styles.dimmed} />
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  dimmed: { opacity: 0.5 },
});
