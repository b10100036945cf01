import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Stack';
import { formatSemesterDates, joinFacts } from '@/helpers/format';

export function SemesterSummary({ semester }) {
  const { t } = useTranslation();
  const dates = formatSemesterDates(t, semester);
  return (
    <Column gap="xxs">
      <AppText variant="subheading">{semester.name}</AppText>
      <AppText variant="caption" color="muted">
        {joinFacts(dates, t('timetable.sessionCount', { count: semester.sessions.length }))}
      </AppText>
    </Column>
  );
}
