import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getArtworkTint } from '../../utils/artworkTint';
import { Picture } from './Picture';

export const PictureTile = memo(function PictureTile({ emoji, size = 44 }) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: getArtworkTint(colors, emoji),
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Picture emoji={emoji} size={size * 0.72} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
