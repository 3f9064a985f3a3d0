import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../../hooks/useTheme';

/** A decorative Ionicons glyph. color is a key of the theme's colors. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
