import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A field that shows valueText and opens a picker through onPress. With isLabelHidden, only screen readers get label.
 */
export function PickerField({
  label,
  isLabelHidden = false,
  valueText,
  onPress,
  icon,
  trailing = <Icon name="chevron-down" size={18} />,
  error,
  hint,
  style,
}) {
  const fieldStyles = useFieldStyles();

  return (
    <FieldFrame label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <AppText variant="row" maxScale={1.6} style={styles.value}>
          {valueText}
        </AppText>
        {trailing}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the gap before trailing, so that a long word fits a half-width field.
  value: { flex: 1, marginRight: -SPACE.sm, paddingVertical: SPACE.md },
});
