import { View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** Lays out children vertically. With fills, it takes the space that its parent has left. */
export function Column({ gap, align, fills = false, style, ...viewProps }) {
  return <View style={[{ gap: SPACE[gap], alignItems: align }, fills && { flex: 1 }, style]} {...viewProps} />;
}
