import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

/** Lays out children horizontally. With stacksOnLargeText, it becomes a column at large text sizes. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps = false,
  stacksOnLargeText = false,
  style,
  ...viewProps
}) {
  const { isLargeText } = useLayout();
  const isStacked = stacksOnLargeText && isLargeText;
  const rowStyle = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: wraps ? 'wrap' : 'nowrap',
  };

  return <View style={[{ gap: SPACE[gap] }, !isStacked && rowStyle, style]} {...viewProps} />;
}
