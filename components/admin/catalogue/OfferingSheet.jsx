import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/common/FormField';
import { SelectField } from '@/components/common/SelectField';
import { readTimeText } from '@/domain/catalogue/times';
import { offeringSchema } from '@/domain/schemas/elective';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { FormSheet } from '../FormSheet';
import { describeMeetings, termOptions } from '../words';

function describeReading(t, timeText, meetings) {
  if (meetings.length === 0) return t(timeText ? 'admin.offerings.timeUnread' : 'admin.offerings.timeHint');
  return t('admin.offerings.timeRead', { times: describeMeetings(t, meetings) });
}

export function OfferingSheet({ title, offering, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(offeringSchema, offering);
  const timeText = form.watch('timeText').trim();
  const meetings = timeText === offering.timeText ? offering.meetings : readTimeText(timeText);
  const field = (name) => ({ form, name, label: t(`admin.fields.${name}`) });
  return (
    <FormSheet
      title={title}
      action={t('common.done')}
      form={form}
      onSubmit={(values) => onSave({ ...values, meetings })}
      onClose={onClose}
    >
      <FormField {...field('term')} as={SelectField} options={termOptions(t, offering.term)} />
      <FormField {...field('teacher')} />
      <FormField {...field('time')} name="timeText" hint={describeReading(t, timeText, meetings)} />
      <FormField {...field('location')} />
    </FormSheet>
  );
}
