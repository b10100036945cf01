import { ActivityIndicator } from 'react-native-paper';
import { themedStyles, useTheme } from '@/context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill. `kind` is `filled` (a screen's main action), `soft`, `outlined` or `text`. */
export function Button({ label, icon, kind = 'filled', tone = 'primary', compact, busy, disabled, style, ...props }) {
  const { tones, colors, size } = useTheme();
  const styles = useStyles();
  const ink = kind === 'filled' ? 'onPrimary' : tone;
  const backgroundColor = { filled: tones[tone].ink, soft: tones[tone].soft, outlined: colors.card }[kind];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.pill, compact && styles.compact, styles[kind], { backgroundColor }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator size={size.icon} color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText variant={compact ? 'label' : 'subheading'} color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  compact: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.lg, gap: space.xs },
  outlined: { borderWidth: space.hair, borderColor: colors.outline },
  text: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
}));
