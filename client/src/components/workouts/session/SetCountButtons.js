import { MAX_SET_COUNT, getExerciseById } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useRunAction } from '../../../hooks/useRunAction';
import { playSelectionHaptic } from '../../../utils/haptics';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';

export function SetCountButtons({ exerciseId, setCount }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { name } = getExerciseById(exerciseId);

  function addSet() {
    playSelectionHaptic();
    runAction(({ workouts }) => workouts.addSet(exerciseId));
  }

  function removeLastSet() {
    runAction(({ workouts }) => workouts.removeLastSet(exerciseId), {
      message: t('workouts.toasts.setRemoved'),
      canUndo: true,
    });
  }

  return (
    <Row wraps justify="space-between" style={styles.row}>
      <Button
        isSmall
        variant="text"
        icon="add"
        label={t('workouts.addSet')}
        aria-label={t('workouts.addSetTo', { name })}
        disabled={setCount >= MAX_SET_COUNT}
        onPress={addSet}
      />
      <Button
        isSmall
        variant="text"
        icon="remove"
        label={t('workouts.session.removeSet')}
        aria-label={t('workouts.session.removeSetFrom', { name })}
        disabled={setCount === 1}
        onPress={removeLastSet}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, padding: SPACE.xs },
});
