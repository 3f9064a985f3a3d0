import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function TopBar({ title, leading, trailing, isTransparent = false }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[!isTransparent && styles.opaque, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <View style={styles.side}>{leading}</View>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="section"
            align="center"
            maxScale={1.3}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  opaque: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bar: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
