import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';

const BUTTON_HEIGHT = 60;

export function StepButtons({ stepIndex, stepCount, onMove, onFinish }) {
  const { t } = useTranslation();

  return (
    <>
      <Button
        variant="secondary"
        label={t('common.back')}
        disabled={stepIndex === 0}
        onPress={() => onMove(-1)}
        style={styles.back}
      />
      {stepIndex < stepCount - 1 ? (
        <Button label={t('cooking.next')} onPress={() => onMove(1)} style={styles.next} />
      ) : (
        <Button icon="checkmark" label={t('cooking.finishAction')} onPress={onFinish} style={styles.next} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  back: { flexGrow: 1, minHeight: BUTTON_HEIGHT },
  next: { flexGrow: 3, minHeight: BUTTON_HEIGHT },
});
