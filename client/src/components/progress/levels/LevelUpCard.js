import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { SPACE } from '../../../constants/theme';
import { playSuccessHaptic } from '../../../utils/haptics';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { Picture } from '../../common/Picture';
import { Confetti } from '../Confetti';
import { GradientCard } from '../GradientCard';

export function LevelUpCard({ level, message, onDismiss }) {
  const { t } = useTranslation();

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <GradientCard>
      <Column align="center" style={styles.artwork}>
        <Confetti />
        <Animated.View entering={ZoomIn.springify()}>
          <Picture emoji={level.picture} size={88} />
        </Animated.View>
      </Column>
      <Column gap="xs">
        <AppText variant="label" color="success" align="center">
          {t('progress.milestones.levelTitle', { number: level.number })}
        </AppText>
        <AppText role="heading" variant="title" align="center">
          {t(`progress.levels.names.${level.id}`)}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      <Button isSmall label={t('progress.milestones.dismiss')} onPress={onDismiss} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  artwork: { paddingVertical: SPACE.md },
});
