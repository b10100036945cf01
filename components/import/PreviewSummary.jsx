import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { IconLine } from '@/components/common/IconLine';
import { Column } from '@/components/common/Stack';
import { FirstMondayField } from '@/components/semesters/FirstMondayField';
import { differences } from '@/domain/import/carryOver';
import { conflictsWith } from '@/domain/timetable/conflicts';
import { formatDate } from '@/helpers/format';
import { UnreadEntries } from './UnreadEntries';

function describeChanges(t, { rows, removed }) {
  const kept = rows.filter((row) => !row.leftOut);
  const added = kept.filter((row) => !row.before).length;
  const changed = kept.filter((row) => row.before && differences(row.before, row.entry).length > 0).length;
  if (added + changed + removed.length === 0) return t('import.noChanges');
  return t('import.changes', { added, changed, removed: removed.length });
}

/** What the import found, and all that confirming will do besides adding the entries below. */
export function PreviewSummary({ plan, result, isReimport }) {
  const { t } = useTranslation();
  const { before, after, rows, destinations, asksForMonday } = plan;
  const kept = rows.filter((row) => !row.leftOut).map((row) => row.entry);
  const overlapping = kept.filter((entry) => conflictsWith(entry, after.sessions).length > 0).length;
  const manual = after.sessions.filter(({ source }) => source === 'manual').length;
  const startsOn = after.startMonday === result.startMonday ? 'import.mondayRead' : 'import.mondayKept';
  const tookBells = before.bells.some((bell, index) => bell !== after.bells[index]);
  const notices = {
    morePeriods: after.bells.length > before.bells.length && { count: after.bells.length },
    moreWeeks: after.weekCount > before.weekCount && { count: after.weekCount },
    inferredBells: result.bellsInferred && {},
    unscheduled: after.unscheduled.length > 0 && { count: after.unscheduled.length },
    overlapping: overlapping > 0 && { count: overlapping },
  };

  return (
    <Column>
      <Card>
        <AppText variant="title">{t('import.found', { count: new Set(kept.map(({ name }) => name)).size })}</AppText>
        <AppText variant="subheading">{after.name}</AppText>
        {!asksForMonday && (
          <IconLine icon="calendar-outline" text={t(startsOn, { date: formatDate(t, after.startMonday) })} />
        )}
        {tookBells && <IconLine icon="notifications-outline" text={t('import.bellsRead')} />}
        {isReimport && <IconLine icon="git-compare-outline" color="text" text={describeChanges(t, plan)} />}
        {manual > 0 && <IconLine icon="create-outline" text={t('import.manualKept', { count: manual })} />}
      </Card>
      {destinations.length > 1 && (
        <ChoiceField
          label={t('import.anotherTerm')}
          options={destinations.map((semester) => ({
            value: semester.id,
            label: semester.isNew ? t('timetable.semester.add') : semester.name,
          }))}
          value={plan.destination.id}
          onChange={(id) => plan.setDestination(destinations.find((semester) => semester.id === id))}
        />
      )}
      {asksForMonday && (
        <FirstMondayField value={plan.chosenMonday} weekCount={after.weekCount} onChange={plan.setChosenMonday} />
      )}
      {Object.entries(notices).map(
        ([name, values]) =>
          values && (
            <Banner
              key={name}
              tone={name === 'overlapping' ? 'danger' : 'warning'}
              text={t(`import.notice.${name}`, values)}
            />
          ),
      )}
      <UnreadEntries unread={result.unread} />
      <AppText variant="caption" color="muted">
        {t('import.listHint')}
      </AppText>
    </Column>
  );
}
