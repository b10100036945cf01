import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Column, Row } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { entriesOf, groupByType } from '@/domain/timetable/entries';
import { formatSlot, formatWeeks, joinFacts } from '@/helpers/format';
import { goBack } from '@/helpers/goBack';
import { deleteEntry, useSemester } from '@/services/timetable/timetableStore';
import { EntryCard } from './EntryCard';
import { openSessionEditor } from './links';
import { TypeBadge } from './TypeBadge';

/** A course is every entry of a semester that has the same name. */
export function CourseDetail({ semesterId, entryId }) {
  const { t } = useTranslation();
  const semester = useSemester(semesterId);
  const [confirm, question] = useConfirm();
  const [anchorId, setAnchorId] = useState(entryId);
  const all = semester ? entriesOf(semester) : [];
  const anchor = all.find(({ id }) => id === anchorId);
  if (!anchor) return <NotFound />;
  const entries = all.filter(({ name }) => name === anchor.name);
  const groups = groupByType(entries);

  async function askToDelete(entry) {
    const title = t('timetable.deleteNamed', { name: entry.name });
    const text = joinFacts(entry.weekday && formatSlot(t, entry), formatWeeks(t, entry.weeks), entry.location);
    if (!(await confirm({ title, text, action: t('common.delete') }))) return;
    const another = entries.find((other) => other !== entry);
    if (another) setAnchorId(another.id);
    else goBack();
    deleteEntry(semester.id, entry.id);
  }

  const actionsFor = (entry) => (
    <>
      {entry.weekday && (
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => openSessionEditor(semester, { id: entry.id })}
        />
      )}
      <IconButton icon="trash-outline" color="danger" label={t('common.delete')} onPress={() => askToDelete(entry)} />
    </>
  );

  return (
    <Screen title={t('timetable.course.title')}>
      <Column gap="sm">
        <AppText variant="title" selectable>
          {anchor.name}
        </AppText>
        <Row wrap>
          {groups.map(({ type }) => (
            <TypeBadge key={type} type={type} />
          ))}
        </Row>
      </Column>
      {groups.map(({ type, entries: ofType }) => (
        <Section key={type} title={groups.length > 1 ? t(`common.type.${type}`) : t('timetable.course.times')}>
          {ofType.map((entry) => (
            <EntryCard key={entry.id} semester={semester} entry={entry} actions={actionsFor(entry)} />
          ))}
        </Section>
      ))}
      <Button
        kind="soft"
        icon="add"
        label={t(
          entries.some(({ weekday }) => weekday) ? 'timetable.course.addTime' : 'timetable.unscheduled.giveTime',
        )}
        onPress={() => openSessionEditor(semester, { like: anchor.id })}
      />
      {question}
    </Screen>
  );
}
