import { useTranslation } from 'react-i18next';
import { clockTimeOf, minutesOf } from '@/domain/time/clock';
import { Button } from './Button';
import { PickerField } from './PickerField';
import { TimeWheel } from './TimeWheel';

// The wheels run on UTC, so that Hermes and the system cannot disagree about a zone's offset on this day.
const onWheel = (time) => new Date(Date.UTC(2001, 0, 17, 0, minutesOf(time)));
const offWheel = (date) => clockTimeOf(date.getUTCHours() * 60 + date.getUTCMinutes());

/** A clock time, `HH:mm`. */
export function TimeField({ value, onChange, ...field }) {
  const { t } = useTranslation();
  const shown = value || '08:00';
  return (
    <PickerField icon="time-outline" text={value} placeholder={t('common.choose')} {...field}>
      {(close) => (
        <>
          <TimeWheel date={onWheel(shown)} onChange={(date) => onChange(offWheel(date))} />
          <Button
            label={t('common.done')}
            onPress={() => {
              onChange(shown);
              close();
            }}
          />
        </>
      )}
    </PickerField>
  );
}
