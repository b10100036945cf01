// stored/ holds what each release wrote after an import, a note, a deletion, a manual session and a change of theme.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { classesOn, unscheduledIn } from '@/domain/timetable/classesOn';
import release from './stored/0.1.0.json';

test('a phone of release 0.1.0 keeps its timetable and settings, and can undo its import', async () => {
  await AsyncStorage.multiSet(Object.entries(release).map(([key, value]) => [key, JSON.stringify(value)]));
  const { getCalendar } = require('../calendar');
  const { undoLastImport } = require('../importActions');
  const { useSettings } = require('@/services/settings');
  const { getCampus } = require('@/services/campus/campusStore');
  await require('@/services/storage/createStore').storesReady();
  const day = (date) => classesOn(getCalendar(), date).map(({ start, session }) => `${start} ${session.name}`);

  const [semester] = getCalendar().semesters;
  expect(semester).toMatchObject(release['campus.timetable'].state.semesters[0]);
  expect(day('2027-01-05')).toEqual(['10:00 大学物理', '15:30 数据结构', '18:00 音乐鉴赏']);
  expect(classesOn(getCalendar(), '2026-12-16')[1].session.notes).toBe('Bring a calculator 带计算器');
  expect(unscheduledIn(semester, semester.unscheduled[0].weeks[0])).toMatchObject([{ name: '认识实习' }]);
  expect(useSettings.getState().appearance).toBe('dark');
  expect(getCampus().name).toBe('Sample University');

  undoLastImport();
  expect(day('2027-01-04')).toEqual(['08:00 Choir']);
});
