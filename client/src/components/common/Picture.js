import { memo } from 'react';
import { Image } from 'react-native';
import { PICTURES } from '../../constants/pictures';

/** The decorative 3D picture of an emoji. `npm run pictures` bundles each emoji that the source uses. */
export const Picture = memo(function Picture({ emoji, source = PICTURES[emoji], size, style }) {
  return <Image source={source} fadeDuration={0} aria-hidden style={[{ width: size, height: size }, style]} />;
});
