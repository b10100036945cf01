import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/context/theme';
import { StorageNotice } from './StorageNotice';

/** The warm band at the top of every screen: a row of `children`, with `below` under it. */
export function Header({ below, style, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <View style={[styles.row, style]}>{children}</View>
      {below}
      <StorageNotice />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  band: { backgroundColor: colors.header, borderBottomWidth: space.hair, borderBottomColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
}));
