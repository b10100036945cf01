// Electives and filters in words. Each takes i18next's `t`.
import { isQuickFilterOn, QUICK_FILTERS } from '@/domain/electives/filters';
import { hasPeriods } from '@/domain/electives/meetings';
import { assessmentOf } from '@/domain/electives/ratings';
import { formatRun } from '@/domain/timetable/numbers';
import { shortWeekday } from '@/helpers/format';

const MEETINGS_SHOWN = 2;
const NAMES_SHOWN = 2;
const LONGEST_FILTER = 36;

export const formatAverage = (average) => average?.toFixed(1) ?? '–';

export function formatCredit(t, { credit, creditMax }) {
  if (credit === null) return '';
  return t('electives.credits', { count: creditMax ?? credit, credit: formatRun(credit, creditMax ?? credit) });
}

/** Says so where the method comes from reviewers and not from the catalogue. */
export function formatAssessment(t, elective, summary) {
  const assessment = assessmentOf(elective, summary);
  if (!assessment) return '';
  const method = t(`electives.assessment.${assessment}`);
  return elective.assessment ? method : t('electives.reported', { method });
}

/** "Tue 9-10", or "Tue 14:00-15:30" */
function formatMeeting(t, meeting) {
  const day = shortWeekday(t, meeting.weekday);
  return hasPeriods(meeting)
    ? t('electives.meetingPeriods', { day, periods: formatRun(meeting.startPeriod, meeting.endPeriod) })
    : `${day} ${formatRun(meeting.start, meeting.end)}`;
}

/** Names such as "Okafor, D" need more than a comma between them. */
export const formatList = (t, items) =>
  items.join(items.some((item) => String(item).includes(', ')) ? '; ' : t('electives.listSeparator'));

/** The first few names, and how many more there are. `kind` is 'people' or 'courses'. */
export function formatSome(t, names, kind) {
  const [shown, count] = [formatList(t, names.slice(0, NAMES_SHOWN)), names.length - NAMES_SHOWN];
  return count > 0 ? t(`electives.andMore.${kind}`, { names: shown, count }) : shown;
}

/** An offering's first meetings, in brief. */
export function formatWhen(t, offering) {
  const times = [...new Set(offering.meetings.map((meeting) => formatMeeting(t, meeting)))];
  return formatList(t, times.slice(0, MEETINGS_SHOWN)) + (times.length > MEETINGS_SHOWN ? '…' : '');
}

/** One choice of a filter that takes several. */
export const CHOICE_LABELS = {
  assessment: (t, method) => t(`electives.assessment.${method}`),
  credit: (t, credit) => formatCredit(t, { credit }),
  weekday: shortWeekday,
  timeOfDay: (t, time) => t(`electives.timeOfDay.${time}`),
  department: (_t, department) => department,
  category: (_t, category) => category,
};

/** The one-tap chip that stands for a filter's present value, if there is one. */
export const quickFilterFor = (filters, name) =>
  Object.keys(QUICK_FILTERS).find(
    (key) => QUICK_FILTERS[key].name === name && isQuickFilterOn(filters, QUICK_FILTERS[key]),
  );

/** An active filter, as its chip names it. */
export function formatFilter(t, filters, name) {
  const quick = quickFilterFor(filters, name);
  if (quick) return t(`electives.quick.${quick}`);
  if (!CHOICE_LABELS[name]) return t(`electives.active.${name}`, { value: filters[name] });
  const text = formatList(
    t,
    filters[name].map((choice) => CHOICE_LABELS[name](t, choice)),
  );
  return text.length > LONGEST_FILTER ? `${text.slice(0, LONGEST_FILTER)}…` : text;
}

/** "Clashes with Calculus, Physics" */
export const formatClashes = (t, sessions) =>
  t('electives.offerings.clashesWith', { names: formatList(t, [...new Set(sessions.map(({ name }) => name))]) });
