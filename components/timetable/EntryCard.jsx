import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Column, Row } from '@/components/common/Stack';
import { periodTimes } from '@/domain/timetable/bells';
import { formatSlot } from '@/helpers/format';
import { EntryFacts } from './EntryFacts';
import { OverlapBadges } from './OverlapBadges';
import { WeeksDrawn } from './WeeksDrawn';

/** All that is known of one session or unscheduled course, with `actions` beside its time. */
export function EntryCard({ semester, entry, actions }) {
  const { t } = useTranslation();
  const times = entry.weekday && periodTimes(semester.bells, entry);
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
      <OverlapBadges session={entry} sessions={semester.sessions} />
    </Card>
  );
}
