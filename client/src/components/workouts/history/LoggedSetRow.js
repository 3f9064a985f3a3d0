import { getExerciseById } from '@thyme-left/domain/workouts';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/theme';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { Touchable } from '../../common/Touchable';

export function LoggedSetRow({ set, number, isRecord, onPress }) {
  const { t } = useTranslation();
  const { formatSet } = useWorkoutText();
  const recordLabel = t('workouts.log.record');
  const setLabel = t('workouts.log.correctSet', { name: getExerciseById(set.exerciseId).name, number });

  return (
    <Touchable aria-label={compact([setLabel, formatSet(set), isRecord && recordLabel]).join(', ')} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <AppText variant="label" color="secondaryText" align="center" style={styles.number}>
          {number}
        </AppText>
        <Row wraps style={styles.result}>
          <AppText variant="row">{formatSet(set)}</AppText>
          {isRecord && <Badge tone="warning" icon="trophy" label={recordLabel} />}
        </Row>
        <Icon name="pencil" size={16} color="secondaryText" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  number: { minWidth: SPACE.xl },
  result: { flex: 1 },
});
