import { createContext, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '@/context/theme';

/** The ref of the nearest Body's ScrollView. */
export const BodyScroller = createContext(null);

/** A scrolling column of content, padded and kept to a readable width. */
export function Body({ ref, wide, contentStyle, ...props }) {
  const styles = useStyles();
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current, []);
  return (
    <BodyScroller value={scroller}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // Lets a keyboard scroll a page that has no controls.
        tabIndex={0}
        contentContainerStyle={[styles.content, !wide && styles.narrow, contentStyle]}
        {...props}
      />
    </BodyScroller>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  content: { width: '100%', alignSelf: 'center', gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
  narrow: { maxWidth: size.column },
}));
