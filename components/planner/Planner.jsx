import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/common/Body';
import { Button } from '@/components/common/Button';
import { DayHeading } from '@/components/common/DayHeading';
import { IconButton } from '@/components/common/IconButton';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { Sheet } from '@/components/common/Sheet';
import { SplitView } from '@/components/common/SplitView';
import { Row } from '@/components/common/Stack';
import { TabScreen } from '@/components/common/TabScreen';
import { ShiftNotes } from '@/components/timetable/ShiftNotes';
import { suggestTimes } from '@/domain/planner/suggestTimes';
import { isCalendarDate } from '@/domain/time/dates';
import { useIsWide } from '@/helpers/useIsWide';
import { useToday } from '@/services/campus/now';
import { getSchedule } from '@/services/planner/planStore';
import { DayRows } from './DayRows';
import { DayStrip } from './DayStrip';
import { PlanItemSheet } from './PlanItemSheet';
import { TaskList } from './TaskList';

/** The Planner tab. It shows today until a date is `chosen`. */
export function Planner({ chosen, onChoose }) {
  const { t } = useTranslation();
  const today = useToday();
  const isWide = useIsWide();
  const [opened, setOpened] = useState(null);
  const [isPicking, setPicking] = useState(false);
  const date = isCalendarDate(chosen) ? chosen : today;
  const add = (slot) => setOpened(suggestTimes(getSchedule(), date, slot));

  function choose(day) {
    setPicking(false);
    onChoose(day === today ? undefined : day);
  }

  const day = (
    <>
      <ShiftNotes dates={[date]} />
      <DayRows date={date} onAdd={add} onOpen={setOpened} />
    </>
  );
  const month = <MonthCalendar key={date.slice(0, 7)} value={date} onChange={choose} />;
  return (
    <TabScreen
      heading={<DayHeading date={date} />}
      below={!isWide && <DayStrip date={date} today={today} onChange={choose} />}
      actions={
        <>
          {!isWide && (
            <IconButton icon="calendar-outline" label={t('planner.chooseDate')} onPress={() => setPicking(true)} />
          )}
          <IconButton filled icon="add" label={t('planner.item.add')} onPress={() => add()} />
        </>
      }
    >
      <SplitView
        list={
          <Body>
            <Row spread wrap>
              <Button
                kind="soft"
                compact
                icon="cut-outline"
                label={t('planner.split.title')}
                onPress={() => router.push('/split')}
              />
              {date !== today && (
                <Button kind="text" compact label={t('planner.backToToday')} onPress={() => choose(today)} />
              )}
            </Row>
            {isWide ? month : day}
            <TaskList date={date} />
          </Body>
        }
        detail={<Body>{day}</Body>}
      />
      {isPicking && (
        <Sheet title={t('planner.chooseDate')} onClose={() => setPicking(false)}>
          {month}
        </Sheet>
      )}
      {opened && <PlanItemSheet item={opened} onSaved={choose} onClose={() => setOpened(null)} />}
    </TabScreen>
  );
}
