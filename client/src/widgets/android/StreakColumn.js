import { FlexWidget } from 'react-native-android-widget';
import { RADII } from '../../constants/theme';
import { WidgetPicture } from './WidgetPicture';
import { WidgetText } from './WidgetText';

export function StreakColumn({ entry, colors }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.streakUrl }}
      accessibilityLabel={`${entry.streakText} ${entry.streakLabel}, ${entry.freezeText}`}
      style={{ ...styles.column, backgroundColor: colors.successFill }}
    >
      <WidgetPicture emoji={entry.isDayCounted ? '🔥' : '⏳'} size={28} />
      <WidgetText text={entry.streakText} variant="title" color={colors.text} />
      <WidgetText text={entry.streakLabel} variant="badge" color={colors.secondaryText} />
      <WidgetText text={entry.freezeText} variant="micro" color={colors.info} />
    </FlexWidget>
  );
}

const styles = {
  column: {
    width: 88,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.recipeCard,
  },
};
