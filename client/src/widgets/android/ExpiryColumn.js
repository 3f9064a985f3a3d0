import { compact } from 'es-toolkit';
import { FlexWidget } from 'react-native-android-widget';
import { SPACE } from '../../constants/theme';
import { WidgetBadge } from './WidgetBadge';
import { WidgetPicture } from './WidgetPicture';
import { WidgetText } from './WidgetText';

export function ExpiryColumn({ entry, colors }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.pantryUrl }}
      accessibilityLabel={formatAccessibilityLabel(entry)}
      style={styles.column}
    >
      <FlexWidget style={styles.row}>
        <FlexWidget style={styles.heading}>
          <WidgetText text={entry.heading} variant="row" color={colors.text} />
        </FlexWidget>
        {entry.expiredText !== '' && <WidgetBadge text={entry.expiredText} tone="danger" colors={colors} />}
      </FlexWidget>
      {entry.rows.map((row) => (
        <FlexWidget key={row.id} style={styles.row}>
          <WidgetPicture emoji={row.emoji} size={22} />
          <FlexWidget style={styles.name}>
            <WidgetText text={row.name} variant="label" color={colors.text} />
          </FlexWidget>
          <WidgetBadge text={row.daysLeftText} tone={row.tone} colors={colors} />
        </FlexWidget>
      ))}
      {entry.rows.length === 0 && (
        <WidgetText text={entry.emptyText} variant="caption" color={colors.secondaryText} maxLines={3} />
      )}
    </FlexWidget>
  );
}

function formatAccessibilityLabel({ heading, rows, emptyText, expiredText }) {
  const rowTexts = rows.map((row) => `${row.name}, ${row.daysLeftText}`);
  return compact([heading, expiredText, rowTexts.join('. ') || emptyText]).join('. ');
}

// flex is a LinearLayout weight, which is added to the width, so that width is 0.
const styles = {
  column: { flex: 1, width: 0, height: 'match_parent', justifyContent: 'center', marginLeft: SPACE.md },
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingVertical: 3 },
  heading: { flex: 1, width: 0 },
  name: { flex: 1, width: 0, paddingHorizontal: 6 },
};
