import { themedStyles } from '@/context/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button named by `label`. `filled` marks a screen's main action. */
export function IconButton({ icon, label, filled, color = 'text', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.round, filled && styles.filled, style]} {...props}>
      <Icon name={icon} size="iconLarge" color={filled ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.primary },
}));
