import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { themedStyles } from '@/context/theme';
import { PLANNING_HOURS } from '@/domain/planner/spans';
import { clockTimeOf } from '@/domain/time/clock';
import { range } from '@/domain/timetable/numbers';
import { formatDay } from '@/helpers/format';
import { BoardChunk } from './BoardChunk';
import { BoardDay } from './BoardDay';
import { BOARD_HEIGHT, topAt } from './boardScale';

const HOURS = range(PLANNING_HOURS.from / 60, PLANNING_HOURS.to / 60 - 1).map((hour) => hour * 60);

/** The dates over the board's columns. They stand apart from it, to stay in view while it scrolls. */
export function BoardHeadings({ dates }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.headings}>
      {dates.map((date) => (
        <AppText key={date} variant="small" centered grow>
          {formatDay(t, date)}
        </AppText>
      ))}
    </View>
  );
}

/** Days side by side with the chunks over them. Screen readers and keyboards use the rows under it instead. */
export function ChunkBoard({ dates, deadline, chunks, ...actions }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View aria-hidden style={styles.board}>
      {HOURS.map((minute) => (
        <AppText key={minute} variant="tiny" color="muted" style={[styles.hour, { top: topAt(minute) }]}>
          {clockTimeOf(minute)}
        </AppText>
      ))}
      <View style={styles.days} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {dates.map((date) => (
          <BoardDay key={date} date={date} deadline={deadline} />
        ))}
        {chunks.map((chunk) => (
          <BoardChunk key={chunk.start} chunk={chunk} dates={dates} columnWidth={width / dates.length} {...actions} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  board: {
    borderRadius: radius.md,
    borderWidth: space.hair,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  headings: { flexDirection: 'row', marginLeft: size.touch, paddingBottom: space.sm },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: space.xs,
    borderTopWidth: space.hair,
    borderColor: colors.border,
  },
  days: { flexDirection: 'row', height: BOARD_HEIGHT, marginLeft: size.touch },
}));
