import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/context/theme';

/** The ground of every screen. It keeps content clear of the keyboard and of a notch at the side. */
export function Page({ children }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  // On the web a tab that was left stays in the document, where the keyboard could still reach it.
  const isShown = useIsFocused() || process.env.EXPO_OS !== 'web';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: left, paddingRight: right }, !isShown && styles.left]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  left: { contentVisibility: 'hidden' },
}));
