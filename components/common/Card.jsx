import { View } from 'react-native';
import { themedStyles, useTheme } from '@/context/theme';
import { Touchable } from './Touchable';

/** A raised card, tappable when given `onPress`. `edge` names the colour of its left edge; `flat` is a bordered one. */
export function Card({ edge, flat, selected, style, children, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, flat ? styles.flat : styles.raised, selected && styles.selected, style]} {...props}>
      {edge && (
        <View style={styles.edgeClip}>
          <View style={[styles.edge, { backgroundColor: colors[edge] }]} />
        </View>
      )}
      {children}
    </Surface>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  card: { padding: space.lg, gap: space.sm, borderRadius: radius.md, backgroundColor: colors.card },
  raised: shadow,
  flat: { borderWidth: space.hair, borderColor: colors.border },
  selected: { boxShadow: `0 0 0 ${space.xxs}px ${colors.primary}` },
  edgeClip: { position: 'absolute', inset: 0, borderRadius: radius.md, overflow: 'hidden', pointerEvents: 'none' },
  edge: { flex: 1, width: size.edge },
}));
