import { Redirect, Tabs } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/common/TabBar';
import { useTimetable } from '@/services/timetable/timetableStore';

const TAB_ICONS = { index: 'today', timetable: 'grid', planner: 'checkbox', news: 'newspaper', electives: 'school' };
const DRAW_AHEAD_MS = 300;

/** How many tabs to draw before they are opened. One more joins at a time, in a transition, which a tap interrupts. */
function useDrawnAhead(total) {
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (count === total) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)), DRAW_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}

function FiveTabs() {
  const { t } = useTranslation();
  const tabs = Object.entries(TAB_ICONS);
  const drawn = useDrawnAhead(tabs.length);
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(([name, icon], index) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`common.tabs.${name}`), icon, lazy: index >= drawn }} />
      ))}
    </Tabs>
  );
}

export function MainTabs() {
  const hasSemester = useTimetable(({ semesters }) => semesters.length > 0);
  return hasSemester ? <FiveTabs /> : <Redirect href="/welcome" />;
}
