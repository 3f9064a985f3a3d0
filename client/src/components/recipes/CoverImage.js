import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const FADE_MS = 150;

/** Fills its parent once uri has loaded. Until then, and when loading fails, the parent's artwork stays visible. */
export function CoverImage({ uri, recyclingKey }) {
  if (!uri) {
    return null;
  }

  return (
    <Image
      accessibilityLabel=""
      accessible={false}
      source={{ uri }}
      recyclingKey={recyclingKey}
      contentFit="cover"
      transition={FADE_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
