import { getCountField, getExerciseById } from '@thyme-left/domain/workouts';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useProfile } from '../../../hooks/useStoreValue';
import { AppText } from '../../common/AppText';
import { SetColumns } from './SetColumns';

const MAX_TEXT_SCALE = 1.3;

export function SetTableHeader({ exerciseId }) {
  const { t } = useTranslation();
  const unit = useProfile((profile) => profile.weightUnit);
  const { kind } = getExerciseById(exerciseId);
  const weightLabel = kind === 'bodyweight' ? t('workouts.session.addedUnit', { unit }) : unit;
  const buttonCount = kind === 'timed' ? 2 : 1;

  function renderLabel(label, style) {
    return (
      <AppText
        aria-hidden
        variant="badge"
        color="secondaryText"
        align="center"
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={1}
        style={style}
      >
        {label}
      </AppText>
    );
  }

  return (
    <SetColumns
      leading={renderLabel(t('workouts.session.set'))}
      trailing={range(buttonCount).map((index) => (
        <View key={index} style={styles.buttonColumn} />
      ))}
    >
      {renderLabel(weightLabel, styles.fieldColumn)}
      {renderLabel(t(`workouts.fields.${getCountField(exerciseId)}`), styles.fieldColumn)}
    </SetColumns>
  );
}

const styles = StyleSheet.create({
  fieldColumn: { flex: 1 },
  buttonColumn: { width: MIN_TOUCH_SIZE },
});
