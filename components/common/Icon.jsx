import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/context/theme';

/** A decorative Ionicon. `size` and `color` name theme tokens. */
export function Icon({ name, size = 'icon', color = 'muted', style }) {
  const theme = useTheme();
  return <Ionicons name={name} size={theme.size[size]} color={theme.colors[color]} style={style} aria-hidden />;
}
