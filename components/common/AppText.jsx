import { memo } from 'react';
import { Text } from 'react-native';
import { themedStyles } from '@/context/theme';

/** `variant` names a step of the type scale, and `color` one of the theme's colours. */
export const AppText = memo(function AppText({ variant = 'body', color = 'text', centered, grow, style, ...props }) {
  const styles = useStyles();
  const inks = useInks();
  return (
    <Text style={[styles[variant], inks[color], centered && styles.centered, grow && styles.grow, style]} {...props} />
  );
});

const useStyles = themedStyles(({ type }) => ({ ...type, centered: { textAlign: 'center' }, grow: { flex: 1 } }));

const useInks = themedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
