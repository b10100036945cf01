import { Text, useWindowDimensions, View } from 'react-native';
import { FONT_FAMILY } from '@/constants/fontFamily';
import { themedStyles, useTheme } from '@/context/theme';
import { ClassWidget, LINE_PER_FONT_SIZE } from '@/widgets/ClassWidget';

const CELL = 88;

const filled = (length) => (length === 'match_parent' ? '100%' : length);

const kit = {
  Box: ({ style, children }) => (
    <View style={{ ...style, width: filled(style.width), height: filled(style.height) }}>{children}</View>
  ),
  Label: ({ text, maxLines, style }) => (
    <Text
      numberOfLines={maxLines}
      style={{ ...style, fontFamily: FONT_FAMILY, lineHeight: style.fontSize * LINE_PER_FONT_SIZE }}
    >
      {text}
    </Text>
  ),
};

/** The real widget, on a patch of home screen. */
export function WidgetPreview({ kind: { name, columns, rows }, snapshot, now }) {
  const { dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const height = rows * CELL;
  return (
    <View style={styles.wallpaper}>
      <View style={[styles.widget, { height, maxWidth: columns * CELL }]}>
        <ClassWidget {...{ kit, name, snapshot, now, height, fontScale }} scheme={dark ? 'dark' : 'light'} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space, tones }) => ({
  wallpaper: { alignItems: 'center', padding: space.md, borderRadius: radius.xl, backgroundColor: tones.primary.soft },
  widget: { width: '100%', overflow: 'hidden' },
}));
