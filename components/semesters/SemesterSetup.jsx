import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { NumberField } from '@/components/common/NumberField';
import { Screen } from '@/components/common/Screen';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { importLink, openTimetable } from '@/components/timetable/links';
import { semesterSchema } from '@/domain/schemas/timetable';
import { mondayOf } from '@/domain/time/dates';
import { USUAL_PERIODS, USUAL_WEEKS } from '@/domain/timetable/limits';
import { termKeyOf } from '@/domain/timetable/semester';
import { formatTerm } from '@/helpers/format';
import { goBack } from '@/helpers/goBack';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { getCampus } from '@/services/campus/campusStore';
import { getToday } from '@/services/campus/now';
import { addSemester, editSemester, useSemester } from '@/services/timetable/timetableStore';
import { BellEditor } from './BellEditor';
import { FirstMondayField } from './FirstMondayField';

const nameFor = (t, startMonday) => formatTerm(t, termKeyOf(startMonday));

function blankSemester(t) {
  const startMonday = mondayOf(getToday());
  const bells = getCampus().bells.slice(0, USUAL_PERIODS);
  return { name: nameFor(t, startMonday), startMonday, weekCount: USUAL_WEEKS, bells };
}

export function SemesterSetup({ semesterId, thenImport }) {
  const { t } = useTranslation();
  const semester = useSemester(semesterId);
  const form = useSchemaForm(semesterSchema(semester?.sessions), semester ?? blankSemester(t));
  const { question, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const weekCount = useWatch({ control: form.control, name: 'weekCount' });

  function suggestName(startMonday) {
    if (!semester && !form.getFieldState('name').isDirty)
      form.resetField('name', { defaultValue: nameFor(t, startMonday) });
  }

  function save(fields) {
    allowLeaving();
    if (semester) {
      editSemester(semester.id, fields);
      return goBack();
    }
    const id = addSemester(fields);
    openTimetable(id);
    if (thenImport) router.push(importLink(id));
  }

  return (
    <Screen
      title={t('timetable.semester.setup')}
      footer={
        <Button
          label={t(thenImport ? 'timetable.semester.saveAndImport' : 'common.save')}
          onPress={form.handleSubmit(save)}
        />
      }
    >
      <FormField form={form} name="name" label={t('timetable.semester.name')} />
      <FormField form={form} name="startMonday" as={FirstMondayField} weekCount={weekCount} onChanged={suggestName} />
      <FormField
        form={form}
        name="weekCount"
        as={NumberField}
        label={t('timetable.semester.weekCount')}
        hint={t('timetable.semester.weekCountHint')}
      />
      <BellEditor form={form} />
      {question}
    </Screen>
  );
}
