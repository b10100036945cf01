import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '@/components/common/AppText';
import { Body } from '@/components/common/Body';
import { IconButton } from '@/components/common/IconButton';
import { SettingCard } from '@/components/common/SettingCard';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { minuteOfDay } from '@/domain/planner/spans';
import { moveChunk } from '@/domain/planner/splitTask';
import { datePart, timePart } from '@/domain/time/clock';
import { daysBetween, plusDays } from '@/domain/time/dates';
import { range } from '@/domain/timetable/numbers';
import { formatMoment, joinFacts } from '@/helpers/format';
import { useIsWide } from '@/helpers/useIsWide';
import { useToday } from '@/services/campus/now';
import { getSchedule } from '@/services/planner/planStore';
import { topAt } from './boardScale';
import { BoardHeadings, ChunkBoard } from './ChunkBoard';
import { MoveChunkSheet } from './MoveChunkSheet';

const MINUTES_SHOWN_BEFORE = 90;

/** The proposed chunks on a few days at a time. Each moves by drag, or through its row under the board. */
export function Proposal({ proposal, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, deadline, chunks } = proposal;
  const today = useToday();
  const dayCount = useIsWide() ? 7 : 3;
  const [focus, setFocus] = useState(datePart(chunks[0].start));
  const [opened, setOpened] = useState(null);
  const firstDay = plusDays(today, Math.floor(daysBetween(today, focus) / dayCount) * dayCount);
  const dates = range(0, dayCount - 1).map((days) => plusDays(firstDay, days));
  const shown = chunks.filter((chunk) => dates.includes(datePart(chunk.start)));
  const turn = (pages) => () => setFocus(plusDays(firstDay, pages * dayCount));

  const scroller = useRef(null);

  // In the afternoon, the top of the board shows nothing but time that has passed.
  function showFirstChunk() {
    const y = Math.max(0, topAt(minuteOfDay(chunks[0].start) - MINUTES_SHOWN_BEFORE));
    scroller.current?.scrollTo({ y, animated: false });
  }

  // Gives the reason in words if the move is refused.
  function move(chunk, place) {
    const moved = moveChunk(getSchedule(), proposal, chunk, place);
    if (moved.refusal) return t(`planner.refusal.${moved.refusal}`);
    onChange(moved.chunks);
    setFocus(place.date);
  }

  function drop(chunk, place) {
    const refusal = move(chunk, place);
    if (refusal) toast.error(refusal);
  }

  return (
    <>
      <Column gap="xxs" style={styles.top}>
        <AppText variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinFacts(
            t('planner.split.chunks', { count: chunks.length }),
            t('planner.split.finishes', { moment: formatMoment(t, chunks.at(-1).end) }),
          )}
        </AppText>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('planner.split.earlierDays')}
            disabled={firstDay <= today}
            onPress={turn(-1)}
          />
          <AppText variant="caption" color="muted" centered grow>
            {t('planner.split.dragHint')}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t('planner.split.laterDays')}
            disabled={dates.at(-1) >= datePart(deadline)}
            onPress={turn(1)}
          />
        </Row>
        <BoardHeadings dates={dates} />
      </Column>
      <Body wide ref={scroller} onLayout={showFirstChunk} contentStyle={styles.scrolled}>
        <ChunkBoard dates={dates} deadline={deadline} chunks={shown} onDrop={drop} onOpen={setOpened} />
        {shown.map((chunk) => (
          <SettingCard
            key={chunk.start}
            title={`${formatMoment(t, chunk.start)}–${timePart(chunk.end)}`}
            onPress={() => setOpened(chunk)}
          />
        ))}
      </Body>
      {opened && (
        <MoveChunkSheet chunk={opened} onMove={(place) => move(opened, place)} onClose={() => setOpened(null)} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  top: { paddingHorizontal: space.lg, paddingTop: space.md },
  scrolled: { gap: space.md, paddingTop: 0 },
}));
