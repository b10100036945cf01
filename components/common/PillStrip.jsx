import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { size, space } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const STRIDE = size.touch + space.xs;
const MAX_TEXT_SCALE = 1.3;

/**
 * A strip of days or weeks with the chosen one filled and kept in view.
 * A pill is `{ value, text, caption?, label, current? }`; `label` is its accessible name and `current` marks today's.
 */
export function PillStrip({ label, pills, value, onChange }) {
  const styles = useStyles();
  const strip = useRef(null);
  const [width, setWidth] = useState(0);
  const chosen = pills.findIndex((pill) => pill.value === value);

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, space.md + (chosen + 0.5) * STRIDE - width / 2), animated: false });
  }, [chosen, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      contentContainerStyle={styles.strip}
    >
      {pills.map((pill, index) => {
        const color = index === chosen ? 'onPrimary' : pill.current ? 'primary' : undefined;
        return (
          <Touchable
            key={pill.value}
            role="radio"
            aria-checked={index === chosen}
            aria-label={pill.label}
            style={[styles.pill, pill.current && styles.current, index === chosen && styles.chosen]}
            onPress={() => onChange(pill.value)}
          >
            {pill.caption && (
              <AppText variant="tiny" color={color ?? 'muted'} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {pill.caption}
              </AppText>
            )}
            <AppText variant="subheading" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {pill.text}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, radius, tones }) => ({
  strip: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  pill: {
    width: size.touch,
    minHeight: size.touch,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  current: { backgroundColor: tones.primary.soft },
  chosen: { backgroundColor: colors.primary },
}));
