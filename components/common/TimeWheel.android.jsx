import DatePicker from 'react-native-date-picker';
import { useTheme } from '@/context/theme';

export function TimeWheel({ date, onChange }) {
  const { dark } = useTheme();
  return (
    <DatePicker
      mode="time"
      // British English counts 24 hours, as the rest of the app does.
      locale="en-GB"
      is24hourSource="locale"
      timeZoneOffsetInMinutes={0}
      theme={dark ? 'dark' : 'light'}
      date={date}
      onDateChange={onChange}
      style={{ alignSelf: 'center' }}
    />
  );
}
