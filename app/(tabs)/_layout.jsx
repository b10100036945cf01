import { Redirect, Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/common/TabBar';
import { useTimetable } from '@/services/timetable/timetableStore';

const TAB_ICONS = { index: 'today', timetable: 'grid', planner: 'checkbox', news: 'newspaper', electives: 'school' };

export default function TabsLayout() {
  const { t } = useTranslation();
  const hasSemester = useTimetable(({ semesters }) => semesters.length > 0);
  if (!hasSemester) return <Redirect href="/welcome" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_ICONS).map(([name, icon]) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`common.tabs.${name}`), icon }} />
      ))}
    </Tabs>
  );
}
