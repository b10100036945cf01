import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { IconButton } from '@/components/common/IconButton';
import { IconLine } from '@/components/common/IconLine';
import { Column, Row } from '@/components/common/Stack';
import { joinFacts } from '@/helpers/format';
import { ShortList } from '../ShortList';
import { termName } from '../words';
import { OfferingSheet } from './OfferingSheet';

function OfferingCard({ offering, onEdit, onRemove }) {
  const { t } = useTranslation();
  const name = joinFacts(termName(t, offering.term), offering.teacher);
  return (
    <Card flat>
      <Row gap="xxs">
        <Column gap="xs" grow>
          <AppText variant="label">{name}</AppText>
          <IconLine icon="time-outline" text={offering.timeText} />
          <IconLine icon="location-outline" text={offering.location} />
        </Column>
        <IconButton icon="create-outline" label={t('admin.offerings.editOne', { name })} onPress={onEdit} />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('admin.offerings.removeOne', { name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

/** Changes here are saved with the elective. */
export function OfferingsField({ value: offerings, onChange, error }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  const latestFirst = [...offerings.entries()].sort(([, a], [, b]) => String(b.term).localeCompare(a.term));
  const blank = { term: latestFirst[0]?.[1].term ?? null, teacher: '', location: '', timeText: '', meetings: [] };
  const save = (saved) =>
    onChange(editing.isNew ? [saved, ...offerings] : offerings.map((one, at) => (at === editing.index ? saved : one)));

  return (
    <Field
      label={t('admin.offerings.title')}
      error={error}
      trailing={
        <Button
          kind="soft"
          compact
          icon="add"
          label={t('admin.offerings.add')}
          onPress={() => setEditing({ isNew: true })}
        />
      }
    >
      <ShortList items={latestFirst}>
        {([index, offering]) => (
          <OfferingCard
            key={index}
            offering={offering}
            onEdit={() => setEditing({ index })}
            onRemove={() => onChange(offerings.filter((_, at) => at !== index))}
          />
        )}
      </ShortList>
      {editing && (
        <OfferingSheet
          title={t(editing.isNew ? 'admin.offerings.add' : 'admin.offerings.edit')}
          offering={editing.isNew ? blank : offerings[editing.index]}
          onSave={save}
          onClose={() => setEditing(null)}
        />
      )}
    </Field>
  );
}
