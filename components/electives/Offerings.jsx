import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Section } from '@/components/common/Section';
import { Column, Row } from '@/components/common/Stack';
import { hasPeriods, isInTerm } from '@/domain/electives/meetings';
import { taughtBy } from '@/domain/electives/namedTeachers';
import { currentOfferings, inTermOrder, peopleOf } from '@/domain/electives/offerings';
import { formatRun } from '@/domain/timetable/numbers';
import { formatSlot, formatTerm, formatWeeks, joinFacts, shortWeekday } from '@/helpers/format';
import { addedSessions } from '@/services/catalogue/timetableOfferings';
import { useFitFor } from '@/services/catalogue/useFit';
import { edgeFor, FitBadge } from './FitBadge';
import { formatClashes, formatList } from './labels';
import { openPreview } from './routes';
import { useSoughtTeacher } from './soughtTeacher';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

const formatMeetingInFull = (t, meeting) =>
  joinFacts(
    hasPeriods(meeting)
      ? formatSlot(t, meeting)
      : joinFacts(shortWeekday(t, meeting.weekday), formatRun(meeting.start, meeting.end)),
    meeting.weeks.length > 0 && formatWeeks(t, meeting.weeks),
  );

function OfferingCard({ elective, offering, fit, checker }) {
  const { t } = useTranslation();
  const teacher = formatList(t, peopleOf([offering])) || t('electives.offerings.noTeacher');
  const isOtherTerm = checker && !isInTerm(offering, checker.termKey);
  const canPreview = checker && fit !== 'unknown';
  const action = t(fit === 'taking' ? 'electives.offerings.manage' : 'electives.offerings.preview');
  return (
    <Card edge={edgeFor(fit)} role="group" aria-label={teacher}>
      <Row spread align="flex-start">
        <AppText variant="subheading" numberOfLines={3} grow>
          {teacher}
        </AppText>
        {isOtherTerm ? <Badge label={t('electives.offerings.otherTerm')} /> : <FitBadge fit={fit} />}
      </Row>
      <Column gap="xs">
        {offering.meetings.map((meeting, order) => (
          <IconLine key={order} icon="time-outline" text={formatMeetingInFull(t, meeting)} />
        ))}
        {offering.meetings.length === 0 && (
          <IconLine icon="time-outline" text={offering.timeText || t('electives.offerings.noTime')} />
        )}
        <IconLine icon="location-outline" text={offering.location} />
        <IconLine
          icon="school-outline"
          text={offering.term && (isOtherTerm || !checker) && formatTerm(t, offering.term)}
        />
        {fit === 'clashes' && (
          <IconLine icon="warning-outline" color="warning" text={formatClashes(t, checker.clashesOf(offering))} />
        )}
      </Column>
      {canPreview && (
        <Row>
          <Button
            kind="soft"
            compact
            icon="calendar-outline"
            label={action}
            onPress={() => openPreview(elective, offering)}
          />
        </Row>
      )}
    </Card>
  );
}

const FIT_ORDER = ['taking', 'fits', 'clashes', 'unknown'];

/** An elective's classes, those that the student sought or could attend first. Other terms wait behind a button. */
export function Offerings({ elective }) {
  const { t } = useTranslation();
  const { semester, checker } = useFitFor(elective);
  const [extra, setExtra] = useState(0);
  const addedId = semester && addedSessions(semester, elective)[0]?.offeringId;
  const teacher = useSoughtTeacher(elective.id);
  const current = currentOfferings(elective, semester?.termKey);
  const sought = new Set(teacher ? current.filter(taughtBy([teacher])) : []);
  const cards = inTermOrder(elective.offerings, semester?.termKey)
    .map((offering) => ({ offering, fit: offering.id === addedId ? 'taking' : checker?.fitOfOffering(offering) }))
    .sort(
      (a, b) => sought.has(b.offering) - sought.has(a.offering) || FIT_ORDER.indexOf(a.fit) - FIT_ORDER.indexOf(b.fit),
    );
  const shown = Math.min(current.length, FIRST_SHOWN) + extra;

  return (
    <Section title={t('electives.offerings.title')}>
      {cards.length === 0 && <AppText color="muted">{t('electives.offerings.none')}</AppText>}
      {cards.slice(0, shown).map((card) => (
        <OfferingCard key={card.offering.id} {...card} elective={elective} checker={checker} />
      ))}
      {cards.length > shown && (
        <Button
          kind="text"
          compact
          icon="chevron-down"
          label={t(`electives.offerings.${shown === current.length ? 'otherTerms' : 'more'}`, {
            count: Math.min(cards.length - shown, MORE_SHOWN),
          })}
          onPress={() => setExtra(extra + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
