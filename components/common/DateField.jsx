import { useTranslation } from 'react-i18next';
import { formatDate } from '@/helpers/format';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

export function DateField({ value, onChange, minDate, format = formatDate, ...field }) {
  const { t } = useTranslation();
  return (
    <PickerField icon="calendar-outline" text={value && format(t, value)} placeholder={t('common.choose')} {...field}>
      {(close) => (
        <MonthCalendar
          value={value}
          minDate={minDate}
          onChange={(date) => {
            onChange(date);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
