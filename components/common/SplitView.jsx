import { View } from 'react-native';
import { themedStyles } from '@/context/theme';
import { useIsWide } from '@/helpers/useIsWide';

/** A list beside its detail on a wide window, and only the list on a narrow one. */
export function SplitView({ list, detail }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.list : styles.rest}>{list}</View>
      {isWide && <View style={styles.rest}>{detail}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: size.listPane, borderRightWidth: space.hair, borderRightColor: colors.border },
  rest: { flex: 1 },
}));
