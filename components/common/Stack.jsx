import { View } from 'react-native';
import { space } from '@/constants/tokens';

/** Children under one another. `gap` names a step of spacing. */
export function Column({ gap = 'md', grow, style, ...props }) {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...props} />;
}

/** Children beside one another. */
export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: spread ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column gap={gap} style={[layout, style]} {...props} />;
}
