import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { getArtworkTint } from '../../utils/artworkTint';
import { Picture } from './Picture';

// sizeRatio is relative to the scene's height.
const SIDE_LAYOUTS = [
  { sizeRatio: 0.32, style: { left: '8%', top: '12%', transform: [{ rotate: '-12deg' }] } },
  { sizeRatio: 0.28, style: { right: '8%', bottom: '10%', transform: [{ rotate: '10deg' }] } },
  { sizeRatio: 0.2, style: { right: '13%', top: '12%', transform: [{ rotate: '14deg' }] } },
  { sizeRatio: 0.2, style: { left: '14%', bottom: '9%', transform: [{ rotate: '-8deg' }] } },
];

/** One large picture with up to four small ones around it, on the tint of tintKey. */
export function ArtworkScene({ emoji, sideEmojis = [], height = 160, tintKey = emoji, style }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.scene, { height, backgroundColor: getArtworkTint(colors, tintKey) }, style]}>
      <View style={[styles.halo, { width: height * 1.12, height: height * 1.12 }]} />
      {sideEmojis.slice(0, SIDE_LAYOUTS.length).map((sideEmoji, index) => (
        <Picture
          key={index}
          emoji={sideEmoji}
          size={height * SIDE_LAYOUTS[index].sizeRatio}
          style={[styles.side, SIDE_LAYOUTS[index].style]}
        />
      ))}
      <Picture emoji={emoji} size={height * 0.72} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scene: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  halo: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.artworkHalo },
  side: { position: 'absolute' },
}));
