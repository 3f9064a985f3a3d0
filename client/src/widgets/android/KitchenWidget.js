import { FlexWidget } from 'react-native-android-widget';
import { RADII, SPACE } from '../../constants/theme';
import { ExpiryColumn } from './ExpiryColumn';
import { StreakColumn } from './StreakColumn';

/** entry is one of buildWidgetTimeline. The library calls widget components outside React, so they use no hooks. */
export function KitchenWidget({ entry, colors }) {
  return (
    <FlexWidget style={{ ...styles.widget, backgroundColor: colors.surface }}>
      <StreakColumn entry={entry} colors={colors} />
      <ExpiryColumn entry={entry} colors={colors} />
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    padding: SPACE.md,
    borderRadius: RADII.card,
  },
};
