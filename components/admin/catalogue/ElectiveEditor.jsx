import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { FormRefusal } from '@/components/backend/FormRefusal';
import { useSubmit } from '@/components/backend/useSubmit';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { FormField } from '@/components/common/FormField';
import { NumberField } from '@/components/common/NumberField';
import { Screen } from '@/components/common/Screen';
import { SettingCard } from '@/components/common/SettingCard';
import { Row } from '@/components/common/Stack';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { ASSESSMENTS, electiveSchema } from '@/domain/schemas/elective';
import { optionsOf } from '@/helpers/format';
import { goBack } from '@/helpers/goBack';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { saveElective } from '@/services/admin/changes';
import { RecordLoader } from '../RecordLoader';
import { OfferingsField } from './OfferingsField';
import { ProtectedFields } from './ProtectedFields';

const BLANK = {
  code: '',
  name: '',
  altName: '',
  credit: null,
  creditMax: null,
  department: '',
  category: '',
  description: '',
  assessment: null,
  archived: false,
  offerings: [],
  entered: [],
};

/** Only what was changed is sent, so that a colleague's edit or an import made meanwhile stays. */
const changesIn = (values, original) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name])),
  );

function ElectiveForm({ heading, elective = BLANK }) {
  const { t } = useTranslation();
  const form = useSchemaForm(electiveSchema, elective);
  const [released, setReleased] = useState([]);
  const { question, allowLeaving } = useDiscardGuard(form.formState.isDirty || released.length > 0);
  const field = (name) => ({ form, name, label: t(`admin.fields.${name}`) });

  const save = useSubmit(form, async (values) => {
    const original = { ...elective, offerings: elective.offerings.map(({ id, ...offering }) => offering) };
    await saveElective(elective.id, elective.id ? { ...changesIn(values, original), release: released } : values);
    toast.success(t('admin.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      title={heading}
      footer={
        <>
          <FormRefusal form={form} />
          <Button label={t('common.save')} {...save} />
        </>
      }
    >
      <FormField {...field('code')} autoCapitalize="characters" autoCorrect={false} />
      <FormField {...field('name')} />
      <FormField {...field('altName')} />
      <Row align="flex-start" gap="md">
        <FormField {...field('credit')} as={NumberField} decimal grow />
        <FormField {...field('creditMax')} as={NumberField} decimal grow hint={t('admin.catalogue.creditMaxHint')} />
      </Row>
      <FormField {...field('department')} />
      <FormField {...field('category')} />
      <FormField
        {...field('assessment')}
        as={ChoiceField}
        options={[...optionsOf(t, 'electives.assessment', ASSESSMENTS), { value: null, label: t('admin.notGiven') }]}
      />
      <FormField {...field('description')} multiline />
      <FormField form={form} name="offerings" as={OfferingsField} />
      <SettingCard
        icon="archive-outline"
        title={t('admin.fields.archived')}
        text={t('admin.catalogue.archivedText')}
        value={form.watch('archived')}
        onValueChange={(archived) => form.setValue('archived', archived, { shouldDirty: true })}
      />
      <ProtectedFields entered={elective.entered} released={released} onChange={setReleased} />
      {question}
    </Screen>
  );
}

export function ElectiveEditor({ id }) {
  const { t } = useTranslation();
  const heading = t(id ? 'admin.catalogue.edit' : 'admin.catalogue.add');
  return (
    <RecordLoader resource="electives" id={id} title={heading}>
      {(elective) => <ElectiveForm heading={heading} elective={elective} />}
    </RecordLoader>
  );
}
