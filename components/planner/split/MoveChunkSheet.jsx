import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateField';
import { FormField } from '@/components/common/FormField';
import { Sheet } from '@/components/common/Sheet';
import { TimeField } from '@/components/common/TimeField';
import { chunkStartSchema } from '@/domain/schemas/planner';
import { datePart, minutesOf, timePart } from '@/domain/time/clock';
import { formatDay } from '@/helpers/format';
import { useSchemaForm } from '@/helpers/useSchemaForm';

/** Moves a chunk without dragging. `onMove` answers with a refusal, or with nothing once the chunk has moved. */
export function MoveChunkSheet({ chunk, onMove, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(chunkStartSchema, { date: datePart(chunk.start), start: timePart(chunk.start) });

  function move({ date, start }) {
    const message = onMove({ date, from: minutesOf(start) });
    if (message) form.setError('start', { message });
    else onClose();
  }

  return (
    <Sheet
      title={t('planner.split.moveChunk')}
      onClose={onClose}
      footer={<Button label={t('planner.split.move')} onPress={form.handleSubmit(move)} />}
    >
      <FormField form={form} name="date" as={DateField} label={t('planner.item.date')} format={formatDay} />
      <FormField form={form} name="start" as={TimeField} label={t('planner.item.start')} />
    </Sheet>
  );
}
