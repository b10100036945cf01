import { themeFor } from '@/constants/themes';
import { WEEKDAYS } from '@/domain/time/dates';
import { COURSE_TYPES } from '@/domain/timetable/limits';
import { classesAhead } from '@/domain/widgets/snapshot';
import { shortWeekday } from '@/helpers/format';

const byType = (valueOf) => Object.fromEntries(COURSE_TYPES.map((type) => [type, valueOf(type)]));

function widgetColors(dark, colourBlind) {
  const { colors } = themeFor({ dark, colourBlind });
  const { card: background, primary: accent, text, muted } = colors;
  return { background, accent, text, muted, ...byType((type) => colors[type]) };
}

/** All that a widget draws, words and colours included, so that it needs nothing else of the app. */
export const buildSnapshot = ({ calendar, today, timeZone, colourBlind, t }) => ({
  // Without a timetable the snapshot has run out from the start, and widgets ask for the app to be opened.
  ...(calendar.semesters.length > 0 ? classesAhead(calendar, today) : { until: today, days: {} }),
  timeZone,
  words: {
    ...t('widgets.words', { returnObjects: true }),
    weekdays: WEEKDAYS.map((weekday) => shortWeekday(t, weekday)),
    types: byType((type) => t(`common.type.${type}`)),
  },
  colors: { light: widgetColors(false, colourBlind), dark: widgetColors(true, colourBlind) },
});
