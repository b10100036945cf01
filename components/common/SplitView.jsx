import { View } from 'react-native';
import { themedStyles } from '@/context/theme';
import { useIsWide } from '@/helpers/useIsWide';

/** A list beside its detail on a wide window, and only the list on a narrow one. With no `detail`, `prompt` shows. */
export function SplitView({ list, detail, prompt }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.list : styles.rest}>{list}</View>
      {isWide && <View style={[styles.rest, !detail && styles.centred]}>{detail || prompt}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: size.listPane, borderRightWidth: space.hair, borderRightColor: colors.border },
  rest: { flex: 1 },
  centred: { justifyContent: 'center' },
}));
