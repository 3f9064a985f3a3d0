import { CONTROL_HEIGHT, RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

export const MAX_FIELD_TEXT_SCALE = 1.6;

/** The bordered box that text fields and select fields share. */
export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
