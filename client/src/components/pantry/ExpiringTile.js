import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Picture } from '../common/Picture';

export function ExpiringTile({ emoji, title, isAlert = false, onPress, children }) {
  const styles = useStyles();
  const { isLargeText } = useLayout();

  return (
    <Card onPress={onPress} style={[styles.tile, isLargeText && styles.wide, isAlert && styles.alert]}>
      <Picture emoji={emoji} size={46} />
      <AppText
        variant="label"
        color={isAlert ? 'danger' : 'text'}
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    minWidth: 102,
    maxWidth: 156,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 10,
    borderRadius: 20,
    boxShadow: 'none',
  },
  wide: { maxWidth: 270 },
  alert: { backgroundColor: colors.dangerFill },
  title: { alignSelf: 'stretch' },
}));
