import { Text } from 'react-native';
import { themedStyles, useTheme } from '@/context/theme';

/** `variant` names a step of the type scale, and `color` one of the theme's colours. */
export function AppText({ variant = 'body', color = 'text', centered, grow, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, grow && styles.grow, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ type }) => ({ ...type, centered: { textAlign: 'center' }, grow: { flex: 1 } }));
