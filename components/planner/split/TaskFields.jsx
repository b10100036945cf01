import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { DateField } from '@/components/common/DateField';
import { FormField } from '@/components/common/FormField';
import { NumberField } from '@/components/common/NumberField';
import { Row } from '@/components/common/Stack';
import { TimeField } from '@/components/common/TimeField';
import { MAX_CHUNK_MINUTES, MIN_CHUNK_MINUTES } from '@/domain/planner/limits';
import { formatDay } from '@/helpers/format';
import { ReminderField } from '../ReminderField';

export function TaskFields({ form, today }) {
  const { t } = useTranslation();
  const half = (name, as) => ({ form, name, as, label: t(`planner.split.${name}`), grow: true });
  return (
    <>
      <AppText color="muted">{t('planner.split.intro')}</AppText>
      <FormField form={form} name="title" label={t('planner.split.taskTitle')} />
      <Row align="flex-start" gap="md">
        <FormField {...half('date', DateField)} minDate={today} format={formatDay} />
        <FormField {...half('time', TimeField)} onChanged={() => form.formState.isSubmitted && form.trigger('date')} />
      </Row>
      <Row align="flex-start" gap="md">
        <FormField {...half('totalMin', NumberField)} />
        <FormField {...half('chunkMin', NumberField)} hint={`${MIN_CHUNK_MINUTES}–${MAX_CHUNK_MINUTES}`} />
      </Row>
      <FormField form={form} name="reminderMin" as={ReminderField} />
    </>
  );
}
