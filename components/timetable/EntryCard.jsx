import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Column, Row } from '@/components/common/Stack';
import { periodTimes } from '@/domain/timetable/bells';
import { conflictsWith } from '@/domain/timetable/conflicts';
import { formatSlot } from '@/helpers/format';
import { EntryFacts } from './EntryFacts';
import { WeeksDrawn } from './WeeksDrawn';

/** All that is known of one session or unscheduled course, with `actions` beside its time. */
export function EntryCard({ semester, entry, actions, children }) {
  const { t } = useTranslation();
  const times = entry.weekday && periodTimes(semester.bells, entry);
  const clashing = new Set(conflictsWith(entry, semester.sessions).map(({ name }) => name));
  return (
    <Card edge={entry.type}>
      <Row gap="hair">
        <Column gap="xxs" grow>
          <AppText variant="subheading">{times ? formatSlot(t, entry) : t('timetable.unscheduled.noTime')}</AppText>
          {times && <IconLine icon="time-outline" text={`${times.start}–${times.end}`} />}
        </Column>
        {actions}
      </Row>
      <EntryFacts entry={entry} />
      <WeeksDrawn semester={semester} entry={entry} />
      <IconLine icon="document-text-outline" color="text" text={entry.notes} />
      {[...clashing].map((name) => (
        <Badge key={name} tone="danger" icon="warning" label={t('timetable.overlapsNamed', { name })} />
      ))}
      {children}
    </Card>
  );
}
