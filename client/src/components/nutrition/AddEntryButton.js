import { RADII } from '../../constants/theme';
import { usePendingCallback } from '../../hooks/usePendingCallback';
import { createStylesHook } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';

/** A round plus button that ignores taps while the promise of onPress is pending. */
export function AddEntryButton({ label, onPress }) {
  const styles = useStyles();
  const [handlePress] = usePendingCallback(onPress);

  return <IconButton icon="add" color="success" label={label} onPress={handlePress} style={styles.button} />;
}

const useStyles = createStylesHook((colors) => ({
  button: { borderRadius: RADII.pill, backgroundColor: colors.successFill },
}));
