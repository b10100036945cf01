import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Banner } from '@/components/common/Banner';
import { TabScreen } from '@/components/common/TabScreen';
import { OverlapNotice } from '@/components/semesters/OverlapNotice';
import { EndedNotice } from '@/components/sharing/EndedNotice';
import { SubscribedClassSheet } from '@/components/sharing/SubscribedClassSheet';
import { size, space } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { WEEKDAYS } from '@/domain/time/dates';
import { dateInWeek, nearestSemester, nearestWeek } from '@/domain/timetable/semester';
import { formatWeeks } from '@/helpers/format';
import { useToday } from '@/services/campus/now';
import { useSubscribedOverlays } from '@/services/sharing/subscriptions';
import { useSemesters } from '@/services/timetable/timetableStore';
import { GridKey } from './GridKey';
import { openCourse, openSessionEditor } from './links';
import { ShiftNotes } from './ShiftNotes';
import { TimetableActions } from './TimetableActions';
import { UnscheduledBanner } from './UnscheduledBanner';
import { WeekGrid } from './WeekGrid';
import { WeekSwitcher } from './WeekSwitcher';

const sideways = (onSwipe) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.xl, space.xl])
    .failOffsetY([-space.lg, space.lg])
    .onEnd(({ translationX }) => Math.abs(translationX) > size.touch && onSwipe(-Math.sign(translationX)));

function SemesterWeek({ semester, homeWeek }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenWeek, setWeek] = useState(homeWeek);
  const overlays = useSubscribedOverlays();
  const [subscribedBlock, showSubscribed] = useState(null);
  const openClass = useCallback((block) => (block.overlay ? showSubscribed(block) : openCourse(block)), []);
  const { weekCount } = semester;
  const week = Math.min(chosenWeek, weekCount);
  const swipe = useMemo(
    () => sideways((step) => setWeek((shown) => Math.min(Math.max(Math.min(shown, weekCount) + step, 1), weekCount))),
    [weekCount],
  );

  return (
    <TabScreen
      title={formatWeeks(t, [week])}
      subtitle={semester.name}
      actions={<TimetableActions semester={semester} homeWeek={week !== homeWeek && homeWeek} onShowWeek={setWeek} />}
      below={<WeekSwitcher semester={semester} week={week} onChange={setWeek} />}
    >
      <OverlapNotice semester={semester} style={styles.notice} />
      <ShiftNotes dates={WEEKDAYS.map((weekday) => dateInWeek(semester, week, weekday))} style={styles.notice} />
      <UnscheduledBanner semester={semester} week={week} style={styles.notice} />
      <EndedNotice monday={dateInWeek(semester, week, 1)} style={styles.notice} />
      {semester.sessions.length === 0 && (
        <Banner tone="neutral" icon="hand-left-outline" text={t('timetable.emptyHint')} style={styles.notice} />
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.grid}>
          <WeekGrid
            semester={semester}
            week={week}
            overlays={overlays}
            onPressClass={openClass}
            onAddAt={(cell) => openSessionEditor(semester, cell)}
          >
            <GridKey hasSubscribed={overlays.length > 0} />
          </WeekGrid>
        </View>
      </GestureDetector>
      {subscribedBlock && <SubscribedClassSheet block={subscribedBlock} onClose={() => showSubscribed(null)} />}
    </TabScreen>
  );
}

export function TimetableScreen({ semesterId }) {
  const semesters = useSemesters();
  const today = useToday();
  const semester = semesters.find(({ id }) => id === semesterId) ?? nearestSemester(semesters, today);
  if (!semester) return null;
  const homeWeek = nearestWeek(semester, today);
  // The key returns the grid to this week when a new one begins.
  return <SemesterWeek key={`${semester.id} ${homeWeek}`} semester={semester} homeWeek={homeWeek} />;
}

const useStyles = themedStyles(() => ({
  notice: { marginHorizontal: space.sm, marginTop: space.xs },
  grid: { flex: 1 },
}));
