import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/common/IconLine';
import { Column } from '@/components/common/Stack';
import { formatWeeks } from '@/helpers/format';

/** The weeks, place and teacher of a session or an unscheduled course. */
export function EntryFacts({ entry }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <IconLine icon="calendar-outline" text={formatWeeks(t, entry.weeks)} />
      <IconLine icon="location-outline" text={entry.location} />
      <IconLine icon="person-outline" text={entry.teacher} />
    </Column>
  );
}
