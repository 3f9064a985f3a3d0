import { splitPastedSteps } from '@thyme-left/domain/recipes';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { TextField } from '../../common/TextField';

/** onSplit(index, texts) receives the steps of a text that has several lines. */
export function StepFields({ control, index, isLast, onMove, onSplit, onRemove }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const number = index + 1;
  const label = t('recipes.editor.step', { number });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `steps.${index}.text` });

  function changeText(text) {
    const texts = splitPastedSteps(text, value);
    if (texts.length > 1) {
      onSplit(index, texts);
    } else {
      onChange(text);
    }
  }

  return (
    <Column style={styles.fields}>
      <Row style={styles.header}>
        <AppText aria-hidden variant="label" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          icon="arrow-up"
          size={20}
          label={t('recipes.editor.moveStepUp', { number })}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={t('recipes.editor.moveStepDown', { number })}
          disabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          color="secondaryText"
          label={t('recipes.editor.removeStep', { number })}
          onPress={() => onRemove(index)}
        />
      </Row>
      <TextField
        ref={ref}
        multiline
        isLabelHidden
        label={label}
        placeholder={t('recipes.editor.stepPlaceholder')}
        value={value}
        error={error && t(error.message)}
        onChangeText={changeText}
        onBlur={onBlur}
        inputStyle={isLargeText && styles.largeTextInput}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACE.md, paddingTop: SPACE.xs },
  header: { gap: 0, marginRight: -SPACE.xs },
  label: { flex: 1, paddingLeft: SPACE.xs },
  largeTextInput: { minHeight: 192 },
});
