import { useTranslation } from 'react-i18next';
import { AgendaCard } from '@/components/common/AgendaCard';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconLine } from '@/components/common/IconLine';
import { Row } from '@/components/common/Stack';
import { formatPeriods, joinFacts } from '@/helpers/format';
import { openCourse } from './links';
import { TypeBadge } from './TypeBadge';

/** One of `classesOn`'s classes in a day's list. */
export function ClassCard({ lesson, past }) {
  const { t } = useTranslation();
  const { session, start, end, overlaps } = lesson;
  return (
    <AgendaCard start={start} end={end} past={past} edge={session.type} onPress={() => openCourse(lesson)}>
      <Row align="flex-start">
        <AppText variant="subheading" color={past ? 'muted' : 'text'} grow>
          {session.name}
        </AppText>
        <TypeBadge type={session.type} />
      </Row>
      <IconLine icon="location-outline" text={session.location} />
      <IconLine icon="time-outline" text={joinFacts(formatPeriods(t, session), session.teacher)} />
      {overlaps && <Badge tone="danger" icon="warning" label={t('timetable.overlap')} />}
    </AgendaCard>
  );
}
