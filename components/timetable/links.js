import { router } from 'expo-router';

/** Closes every screen above the tabs. From Welcome there are no tabs yet, so they take its place. */
export function openTimetable(semesterId) {
  if (router.canDismiss()) router.dismissAll();
  router.replace({ pathname: '/timetable', params: { semester: semesterId } });
}

export const openCourse = ({ semester, session }) =>
  router.push({ pathname: '/course', params: { semester: semester.id, id: session.id } });

/** `params` is `{ id }` to edit, `{ like }` to start from another entry, or `{ weekday, period }`. */
export const openSessionEditor = (semester, params) =>
  router.push({ pathname: '/session', params: { semester: semester.id, ...params } });

export const importLink = (semesterId) => ({ pathname: '/import', params: { semester: semesterId } });
