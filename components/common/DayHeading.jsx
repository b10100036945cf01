import { useTranslation } from 'react-i18next';
import { weekdayOf } from '@/domain/time/dates';
import { semesterOn, weekIndex } from '@/domain/timetable/semester';
import { dayOfMonth, formatMonth, formatWeeks, joinFacts, weekdayName } from '@/helpers/format';
import { useSemesters } from '@/services/timetable/timetableStore';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** A large day number beside the weekday, the month and the teaching week. */
export function DayHeading({ date }) {
  const { t } = useTranslation();
  const semester = semesterOn(useSemesters(), date);
  return (
    <Row gap="md" grow role="heading" aria-level={1} accessible>
      <AppText variant="display" maxFontSizeMultiplier={1.2}>
        {dayOfMonth(date)}
      </AppText>
      <Column gap="hair" grow>
        <AppText variant="subheading">{weekdayName(t, weekdayOf(date))}</AppText>
        <AppText variant="caption" color="muted">
          {joinFacts(formatMonth(t, date), semester && formatWeeks(t, [weekIndex(semester, date)]))}
        </AppText>
      </Column>
    </Row>
  );
}
