import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';

/** Children under one another. `gap` names a step of spacing. */
export function Column({ gap = 'md', grow, style, ...props }) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

/** Children beside one another. */
export function Row({ gap = 'sm', align = 'center', spread, wrap, grow, style, ...props }) {
  const layout = [styles.row, styles[align], spread && styles.spread, wrap && styles.wrap];
  return <View style={[gaps[gap], grow && styles.grow, layout, style]} {...props} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
});
