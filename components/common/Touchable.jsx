import { Pressable } from 'react-native';
import { themedStyles } from '@/context/theme';

/** Anything tappable: it dims while pressed, and is a button unless given another `role`. */
export function Touchable({ style, disabled, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ opacity }) => ({
  pressed: { opacity: opacity.pending },
  disabled: { opacity: opacity.disabled },
}));
