import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '@/context/theme';

/** A decorative Ionicon. `size` and `color` name theme tokens. */
export const Icon = memo(function Icon({ name, size = 'icon', color = 'muted', style }) {
  const theme = useTheme();
  return <Ionicons name={name} size={theme.size[size]} color={theme.colors[color]} style={style} aria-hidden />;
});
