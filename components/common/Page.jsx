import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/context/theme';
import { useBehindStyle } from './useBehindStyle';

/** The ground of every screen. It keeps content clear of the keyboard and of a notch at the side. */
export function Page({ children }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const behind = useBehindStyle();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingLeft: left, paddingRight: right }, behind]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
