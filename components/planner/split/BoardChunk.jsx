import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { themedStyles } from '@/context/theme';
import { STEP_MINUTES } from '@/domain/planner/limits';
import { itemSpan } from '@/domain/planner/spans';
import { datePart, timePart } from '@/domain/time/clock';
import { useDrag } from '../useDrag';
import { placeOf, POINTS_PER_MINUTE } from './boardScale';

/** A proposed chunk, which can be dragged to another time and another of the board's `dates`. */
export function BoardChunk({ chunk, dates, columnWidth, onDrop, onOpen }) {
  const styles = useStyles();
  const span = itemSpan(chunk);
  const column = dates.indexOf(datePart(chunk.start));
  const drag = useDrag({
    sideways: true,
    onTap: () => onOpen(chunk),
    onDrop(dx, dy) {
      const target = Math.min(Math.max(column + Math.round(dx / columnWidth), 0), dates.length - 1);
      const from = Math.round((span.from + dy / POINTS_PER_MINUTE) / STEP_MINUTES) * STEP_MINUTES;
      onDrop(chunk, { date: dates[target], from });
    },
  });
  return (
    <GestureDetector gesture={drag.gesture}>
      <Animated.View
        testID="chunk"
        style={[placeOf(span), { left: column * columnWidth, width: columnWidth }, drag.style]}
      >
        <Touchable tabIndex={-1} style={styles.chunk} onPress={drag.press}>
          <AppText variant="small" color="onPrimary" numberOfLines={1}>
            {timePart(chunk.start)}–{timePart(chunk.end)}
          </AppText>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  chunk: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.xxs,
    marginBottom: space.hair,
    borderRadius: radius.xs,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
}));
