import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Stack';
import { lastDayOf } from '@/domain/timetable/semester';
import { formatDate, joinFacts } from '@/helpers/format';

export function SemesterSummary({ semester }) {
  const { t } = useTranslation();
  const dates = `${formatDate(t, semester.startMonday)} – ${formatDate(t, lastDayOf(semester))}`;
  return (
    <Column gap="xxs">
      <AppText variant="subheading">{semester.name}</AppText>
      <AppText variant="caption" color="muted">
        {joinFacts(dates, t('timetable.sessionCount', { count: semester.sessions.length }))}
      </AppText>
    </Column>
  );
}
