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
import { suggestTimes } from '@/domain/planner/suggestTimes';
import { useIsWide } from '@/helpers/useIsWide';
import { useToday } from '@/services/campus/now';
import { chooseDay, getChosenDay, useChosenDay } from '@/services/planner/chosenDay';
import { getSchedule } from '@/services/planner/planStore';
import { DayRows } from './DayRows';
import { DayStrip } from './DayStrip';
import { PlanItemSheet } from './PlanItemSheet';
import { TaskList } from './TaskList';

const Heading = () => <DayHeading date={useChosenDay()} />;

function Month({ onChange }) {
  const date = useChosenDay();
  return <MonthCalendar key={date.slice(0, 7)} value={date} onChange={onChange} />;
}

function BackToToday() {
  const { t } = useTranslation();
  const today = useToday();
  if (useChosenDay() === today) return null;
  return <Button kind="text" compact label={t('planner.backToToday')} onPress={() => chooseDay(today)} />;
}

/** The Planner tab. Its parts read the chosen day themselves, so a change of day draws only them. */
export function Planner() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [opened, setOpened] = useState(null);
  const [isPicking, setPicking] = useState(false);
  const add = (slot) => setOpened(suggestTimes(getSchedule(), getChosenDay(), slot));

  function pick(date) {
    setPicking(false);
    chooseDay(date);
  }

  const day = <DayRows onAdd={add} onOpen={setOpened} />;
  const month = <Month onChange={pick} />;
  return (
    <TabScreen
      heading={<Heading />}
      below={!isWide && <DayStrip />}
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
              <BackToToday />
            </Row>
            {isWide ? month : day}
            <TaskList />
          </Body>
        }
        detail={<Body>{day}</Body>}
      />
      {isPicking && (
        <Sheet title={t('planner.chooseDate')} onClose={() => setPicking(false)}>
          {month}
        </Sheet>
      )}
      {opened && <PlanItemSheet item={opened} onSaved={chooseDay} onClose={() => setOpened(null)} />}
    </TabScreen>
  );
}
