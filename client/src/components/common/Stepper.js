import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** label names the value for screen readers, as in "Increase servings". */
export function Stepper({
  label,
  value,
  onChange,
  valueText = String(value),
  textVariant = 'label',
  min = 1,
  max = Infinity,
  step = 1,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValueBy(difference) {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove"
        size={20}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValueBy(-step)}
      />
      <AppText aria-live="polite" variant={textVariant} align="center" maxScale={1.6} style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        size={20}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValueBy(step)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 24 },
}));
