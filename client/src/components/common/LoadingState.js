import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

/** Pulsing skeleton cards. */
export function LoadingState({ rowCount = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.list, pulseStyle]}>
      {range(rowCount).map((index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.picture} />
            <Column fills gap="sm">
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACE.md },
  picture: { width: 64, height: 64, borderRadius: RADII.control, backgroundColor: colors.track },
  line: { width: '45%', height: 14, borderRadius: RADII.pill, backgroundColor: colors.track },
  longLine: { width: '80%' },
}));
