import { ScrollView } from 'react-native';
import { themedStyles } from '@/context/theme';

/** A scrolling column of content, padded and kept to a readable width. */
export function Body({ wide, contentStyle, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard scroll a page that has no controls.
      tabIndex={0}
      contentContainerStyle={[styles.content, !wide && styles.narrow, contentStyle]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  content: { width: '100%', alignSelf: 'center', gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
  narrow: { maxWidth: size.column },
}));
