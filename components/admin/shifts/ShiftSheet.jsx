import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import * as v from 'valibot';
import { Banner } from '@/components/common/Banner';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DateField } from '@/components/common/DateField';
import { FormField } from '@/components/common/FormField';
import { describeShift } from '@/components/timetable/describeShift';
import { calendarDate } from '@/domain/schemas/fields';
import { shiftSchema } from '@/domain/schemas/shift';
import { formatDay, optionsOf } from '@/helpers/format';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { saveShift } from '@/services/admin/changes';
import { FormSheet } from '../FormSheet';

// A forgotten second date must not publish a day off.
const SCHEMAS = { move: v.intersect([v.object({ toDate: calendarDate }), shiftSchema]), dayOff: shiftSchema };

export function ShiftSheet({ shift: { id, fromDate = null, toDate = null, note = '' }, onClose }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(id && !toDate ? 'dayOff' : 'move');
  const form = useSchemaForm(SCHEMAS[kind], { fromDate, toDate, note });
  const chosen = form.watch();

  function chooseKind(choice) {
    setKind(choice);
    form.setValue('toDate', choice === 'move' ? toDate : null, { shouldDirty: true });
  }

  async function publish(values) {
    await saveShift(id, values);
    toast.success(t('admin.shifts.published'));
  }

  return (
    <FormSheet
      title={t(id ? 'admin.shifts.edit' : 'admin.shifts.add')}
      action={t('admin.publish')}
      form={form}
      onSubmit={publish}
      onClose={onClose}
    >
      <ChipGroup
        label={t('admin.shifts.kind')}
        options={optionsOf(t, 'admin.shifts.kinds', Object.keys(SCHEMAS))}
        value={kind}
        onChange={chooseKind}
      />
      <FormField form={form} name="fromDate" as={DateField} format={formatDay} label={t('admin.shifts.fromDate')} />
      {kind === 'move' && (
        <FormField
          form={form}
          name="toDate"
          as={DateField}
          format={formatDay}
          label={t('admin.shifts.toDate')}
          hint={t('admin.shifts.toDateHint')}
        />
      )}
      <FormField form={form} name="note" label={t('admin.shifts.note')} />
      {chosen.fromDate && (chosen.toDate || kind === 'dayOff') && (
        <Banner tone="neutral" text={describeShift(t, chosen)} />
      )}
    </FormSheet>
  );
}
