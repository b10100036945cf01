import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { size, space } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const STRIDE = size.touch + space.xs;
const MAX_TEXT_SCALE = 1.3;

const Pill = memo(function Pill({ value, text, caption, label, current, isChosen, onChoose }) {
  const styles = useStyles();
  const color = isChosen ? 'onPrimary' : current ? 'primary' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={label}
      style={[styles.pill, current && styles.current, isChosen && styles.chosen]}
      onPress={() => onChoose(value)}
    >
      {caption && (
        <AppText variant="tiny" color={color ?? 'muted'} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {caption}
        </AppText>
      )}
      <AppText variant="subheading" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </AppText>
    </Touchable>
  );
});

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
    if (width === 0) return;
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
      {pills.map((pill, index) => (
        <Pill key={pill.value} {...pill} isChosen={index === chosen} onChoose={onChange} />
      ))}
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
