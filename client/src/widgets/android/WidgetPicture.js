import { ImageWidget } from 'react-native-android-widget';
import { PICTURES } from '../../constants/pictures';

export function WidgetPicture({ emoji, size }) {
  return <ImageWidget image={PICTURES[emoji]} imageWidth={size} imageHeight={size} />;
}
