import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { IconLine } from '@/components/common/IconLine';
import { Column, Row } from '@/components/common/Stack';
import { FirstMondayField } from '@/components/semesters/FirstMondayField';
import { typeOptions } from '@/components/timetable/TypeBadge';
import { changeOf } from '@/domain/import/carryOver';
import { countCourses, importedEntries, manualEntries } from '@/domain/import/courses';
import { conflictsWith } from '@/domain/timetable/conflicts';
import { lastDayOf, termKeyOf } from '@/domain/timetable/semester';
import { formatDate, formatTerm } from '@/helpers/format';
import { useToday } from '@/services/campus/now';
import { UnreadEntries } from './UnreadEntries';

function describeChanges(t, rows) {
  const changes = rows.map(changeOf);
  const [added, changed, removed] = ['added', 'changed', 'removed'].map(
    (kind) => changes.filter((change) => change === kind).length,
  );
  return changes.some(Boolean) ? t('import.changes', { added, changed, removed }) : t('import.noChanges');
}

function noticesOf({ before, after }, result) {
  const overlapping = importedEntries(after).filter((entry) => conflictsWith(entry, after.sessions).length > 0).length;
  return [
    overlapping > 0 && { name: 'overlapping', count: overlapping, tone: 'danger' },
    result.labsMissing && { name: 'labsMissing' },
    after.bells.length > before.bells.length && { name: 'morePeriods', count: after.bells.length },
    after.weekCount > before.weekCount && { name: 'moreWeeks', count: after.weekCount },
    result.bellsInferred && { name: 'inferredBells' },
    result.weeksAssumed && { name: 'assumedWeeks' },
    result.fromScreen && { name: 'fromScreen', tone: 'neutral' },
    after.unscheduled.length > 0 && { name: 'unscheduled', count: after.unscheduled.length, tone: 'neutral' },
  ].filter(Boolean);
}

// A first Monday cannot tell a summer term from the two around it.
const startsInItsTerm = ({ termKey, startMonday }) =>
  termKey.endsWith('-3') ? startMonday.startsWith(termKey.slice(5, 9)) : termKeyOf(startMonday) === termKey;

/** Portals often open on the last term or the next, whose classes would otherwise pass for this one's. */
function TermWarning({ plan: { after, asksForMonday, lacksMonday } }) {
  const { t } = useTranslation();
  const today = useToday();
  if (!asksForMonday) return lastDayOf(after) < today && <Banner text={t('timetable.semester.standing.over')} />;
  if (lacksMonday || startsInItsTerm(after)) return null;
  const words = { term: formatTerm(t, after.termKey), date: formatDate(t, after.startMonday) };
  return <Banner icon="warning" text={t('import.notice.otherDates', words)} />;
}

function Findings({ plan: { before, after, rows, asksForMonday }, result, onOtherTerm }) {
  const { t } = useTranslation();
  const taken = importedEntries(after);
  const manual = manualEntries(after).length;
  const startsOn = after.startMonday === result.startMonday ? 'import.mondayRead' : 'import.mondayKept';
  const tookBells = before.bells.some((bell, index) => bell !== after.bells[index]);
  return (
    <Card>
      <Column gap="hair">
        <AppText variant="title">{t('import.found', { count: countCourses(taken) })}</AppText>
        <Row>
          <AppText variant="subheading" grow>
            {after.name}
          </AppText>
          {onOtherTerm && <Button kind="text" compact label={t('import.otherTerm')} onPress={onOtherTerm} />}
        </Row>
      </Column>
      <Row gap="xs" wrap>
        <AppText variant="caption" color="muted">
          {t('import.entries', { count: taken.length })}
        </AppText>
        {typeOptions(t).map(({ value, label, ...look }) => {
          const count = taken.filter(({ type }) => type === value).length;
          return count > 0 && <Badge key={value} {...look} label={`${label} ${count}`} />;
        })}
      </Row>
      {!asksForMonday && (
        <IconLine icon="calendar-outline" text={t(startsOn, { date: formatDate(t, after.startMonday) })} />
      )}
      {tookBells && <IconLine icon="notifications-outline" text={t('import.bellsRead')} />}
      {rows.some((row) => row.before) && (
        <IconLine icon="git-compare-outline" color="text" text={describeChanges(t, rows)} />
      )}
      {manual > 0 && <IconLine icon="create-outline" text={t('import.manualKept', { count: manual })} />}
    </Card>
  );
}

/** What the import found, and all that confirming will do besides adding the entries below. */
export function PreviewSummary({ plan, result, onOtherTerm }) {
  const { t } = useTranslation();
  const { after, destinations } = plan;
  return (
    <Column>
      <Findings plan={plan} result={result} onOtherTerm={onOtherTerm} />
      {destinations.length > 1 && (
        <ChoiceField
          label={t('import.anotherTerm')}
          options={destinations.map((semester) => ({
            value: semester.id,
            label: semester.isNew ? t('timetable.semester.add') : semester.name,
          }))}
          value={after.id}
          onChange={plan.chooseDestination}
        />
      )}
      {plan.asksForMonday && (
        <FirstMondayField
          value={plan.lacksMonday ? null : after.startMonday}
          weekCount={after.weekCount}
          onChange={plan.setChosenMonday}
        />
      )}
      <TermWarning plan={plan} />
      {noticesOf(plan, result).map(({ name, count, tone }) => (
        <Banner key={name} tone={tone} text={t(`import.notice.${name}`, { count })} />
      ))}
      <UnreadEntries unread={result.unread} />
    </Column>
  );
}
