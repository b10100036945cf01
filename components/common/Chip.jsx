import { View } from 'react-native';
import { themedStyles, useTheme } from '@/context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A checkbox, or with `role` a radio or a button. The touch target is taller than the pill that is drawn. */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected = false,
  dense,
  tone = 'primary',
  role = 'checkbox',
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable role={role} aria-checked={role === 'button' ? undefined : selected} style={styles.target} {...props}>
      <View
        style={[
          styles.pill,
          dense && styles.dense,
          selected && { backgroundColor: colors[tone], borderColor: colors[tone] },
        ]}
      >
        {icon && <Icon name={icon} size="iconSmall" color={selected ? ink : tone} />}
        <AppText variant="label" color={ink} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="iconSmall" color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    minWidth: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: space.hair,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dense: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
}));
