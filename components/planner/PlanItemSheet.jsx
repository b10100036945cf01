import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { DateField } from '@/components/common/DateField';
import { FormField } from '@/components/common/FormField';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { TimeField } from '@/components/common/TimeField';
import { useConfirm } from '@/components/common/useConfirm';
import { useDiscardQuestion } from '@/components/common/useDiscardGuard';
import { CATEGORIES } from '@/domain/planner/limits';
import { endIfMoved } from '@/domain/planner/suggestTimes';
import { planItemSchema } from '@/domain/schemas/planner';
import { datePart, timePart } from '@/domain/time/clock';
import { formatDay, optionsOf } from '@/helpers/format';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { deleteItem, saveItems } from '@/services/planner/planStore';
import { useCalendar } from '@/services/timetable/calendar';
import { ReminderField } from './ReminderField';
import { useRoom } from './useRoom';

const formValues = ({ title = '', category = 'study', reminderMin = null, start, end }) => ({
  title,
  category,
  reminderMin,
  date: datePart(start),
  start: timePart(start),
  end: timePart(end),
});

/** Edits an `item`, or adds one if it has only a `start` and an `end`. `onSaved` gets the item's date. */
export function PlanItemSheet({ item, onClose, onSaved }) {
  const { t } = useTranslation();
  const form = useSchemaForm(planItemSchema(useCalendar()), formValues(item));
  const discard = useDiscardQuestion(form.formState.isDirty);
  const [confirm, question] = useConfirm();
  const [findRoom, roomQuestion] = useRoom();
  const categories = optionsOf(t, 'planner.category', CATEGORIES);
  // The three are judged together, so mending one can clear another's error.
  const recheckTimes = () => form.formState.isSubmitted && form.trigger(['date', 'start', 'end']);
  const timeField = (name, onChanged) => ({
    form,
    name,
    onChanged,
    as: TimeField,
    label: t(`planner.item.${name}`),
    grow: true,
  });
  const isEndChosen = useRef(false);

  function startChanged(start) {
    if (start && !isEndChosen.current) form.setValue('end', endIfMoved(item, start));
    recheckTimes();
  }

  function endChanged() {
    isEndChosen.current = true;
    recheckTimes();
  }

  async function save(fields) {
    if (!item.id && !(await findRoom(1))) return;
    saveItems([{ ...item, ...fields }]);
    onSaved?.(datePart(fields.start));
    onClose();
  }

  async function remove() {
    const words = { title: t('planner.item.deleteQuestion'), text: item.title, action: t('common.delete') };
    if (!(await confirm(words))) return;
    deleteItem(item.id);
    onClose();
  }

  return (
    <Sheet
      title={t(item.id ? 'planner.item.edit' : 'planner.item.add')}
      onClose={async () => (await discard.mayDiscard()) && onClose()}
      actions={
        item.id && <IconButton icon="trash-outline" color="danger" label={t('common.delete')} onPress={remove} />
      }
      footer={
        <Button label={t('common.save')} disabled={form.formState.isSubmitting} onPress={form.handleSubmit(save)} />
      }
    >
      <FormField form={form} name="title" label={t('planner.item.title')} />
      <FormField form={form} name="category" as={ChoiceField} label={t('planner.item.category')} options={categories} />
      <FormField
        form={form}
        onChanged={recheckTimes}
        name="date"
        as={DateField}
        label={t('planner.item.date')}
        format={formatDay}
      />
      <Row align="flex-start" gap="md">
        <FormField {...timeField('start', startChanged)} />
        <FormField {...timeField('end', endChanged)} />
      </Row>
      <FormField form={form} name="reminderMin" as={ReminderField} />
      {discard.question}
      {question}
      {roomQuestion}
    </Sheet>
  );
}
