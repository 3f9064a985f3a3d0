import { RADII, SPACE } from '../../constants/theme';
import { WidgetText } from './WidgetText';

export function WidgetBadge({ text, tone, colors }) {
  const style = { ...styles.badge, backgroundColor: colors[`${tone}Fill`] };

  return <WidgetText text={text} variant="micro" color={colors[tone]} style={style} />;
}

const styles = {
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADII.tile },
};
