import { TextWidget } from 'react-native-android-widget';
import { TEXT_VARIANTS } from '../../constants/theme';

/** The widget is drawn into a bitmap of fixed size, so its text does not follow the system's font scale. */
export function WidgetText({ text, variant, color, maxLines = 1, style }) {
  const { fontSize, fontFamily } = TEXT_VARIANTS[variant];

  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, fontFamily, color, ...style }}
    />
  );
}
