import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { themedStyles } from '@/context/theme';

/** An IconButton with a count on its shoulder. The label must state the count too. */
export function CountedButton({ count, ...button }) {
  const styles = useStyles();
  return (
    <View>
      <IconButton {...button} />
      {count > 0 && (
        <View aria-hidden style={styles.bubble}>
          <AppText variant="small" color="onPrimary" centered allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  bubble: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: space.lg + space.xxs,
    paddingVertical: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
