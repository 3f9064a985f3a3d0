import { getExerciseById } from '@thyme-left/domain/workouts';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { Picture } from '../../common/Picture';
import { useSetFieldLabels } from '../useSetFieldLabels';
import { SetColumns } from './SetColumns';
import { SetInput } from './SetInput';
import { StopwatchButton } from './StopwatchButton';
import { useSetEditor } from './useSetEditor';

/** One editable set. The other props go to useSetEditor. */
export function SetRow({ number, isRecord, ...editorOptions }) {
  const { exerciseId, set } = editorOptions;
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useSetEditor(editorOptions);
  const fieldLabels = useSetFieldLabels(exerciseId);
  const exercise = getExerciseById(exerciseId);
  const setLabel = t('workouts.session.setLabel', { name: exercise.name, number });

  const marker = isRecord ? (
    <View accessible role="img" aria-label={t('workouts.personalRecord')}>
      <Picture emoji="🏆" size={26} />
    </View>
  ) : (
    <AppText variant="row" maxScale={1.3}>
      {number}
    </AppText>
  );
  const checkbox = (
    <IconButton
      role="checkbox"
      aria-checked={editor.isLogged}
      icon="checkmark"
      color={editor.isLogged ? 'onPrimary' : 'secondaryText'}
      label={setLabel}
      onPress={() => (editor.isLogged ? editor.unlogSet() : editor.logSet())}
      style={[styles.checkbox, editor.isLogged && styles.checkedBox]}
    />
  );

  return (
    <View style={editor.isLogged && styles.logged}>
      <SetColumns leading={marker} trailing={checkbox}>
        {Object.entries(fieldLabels).map(([name, label]) => (
          <SetInput
            key={name}
            name={name}
            aria-label={`${setLabel}, ${label}`}
            value={editor.texts[name]}
            isInvalid={Boolean(editor.errors[name])}
            onChangeText={(text) => editor.changeText(name, text)}
            onBlur={() => editor.saveField(name)}
          />
        ))}
        {exercise.kind === 'timed' && (
          <StopwatchButton
            setLabel={setLabel}
            targetSeconds={set.seconds}
            disabled={editor.isLogged}
            onStop={(seconds) => editor.logSet({ seconds: String(seconds) })}
          />
        )}
      </SetColumns>
      {compact(Object.values(editor.errors)).map((errorKey) => (
        <View key={errorKey} role="alert" style={styles.error}>
          <Notice tone="danger" message={t(errorKey)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  logged: { backgroundColor: colors.mutedSurface },
  checkbox: { borderWidth: 1.5, borderColor: colors.accent, borderRadius: RADII.tile },
  checkedBox: { backgroundColor: colors.primary },
  error: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
}));
