import { useState } from 'react';
import { View } from 'react-native';
import { WeekGrid } from '@/components/timetable/WeekGrid';
import { WeekSwitcher } from '@/components/timetable/WeekSwitcher';
import { space } from '@/constants/tokens';
import { nearestWeek } from '@/domain/timetable/semester';
import { getToday } from '@/services/campus/now';

// This week, unless it is empty: an empty grid would look like a failed import.
function weekToShow(semester) {
  const weeks = semester.sessions.flatMap((session) => session.weeks);
  const thisWeek = nearestWeek(semester, getToday());
  return weeks.length === 0 || weeks.includes(thisWeek) ? thisWeek : weeks.reduce((a, b) => Math.min(a, b));
}

export function PreviewGrid({ semester }) {
  const [chosenWeek, setWeek] = useState(() => weekToShow(semester));
  // Unticking a late course takes back the weeks that it added.
  const week = Math.min(chosenWeek, semester.weekCount);
  return (
    <>
      <View style={{ paddingTop: space.sm }}>
        <WeekSwitcher semester={semester} week={week} onChange={setWeek} />
      </View>
      <WeekGrid semester={semester} week={week} />
    </>
  );
}
