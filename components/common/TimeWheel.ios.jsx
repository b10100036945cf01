// react-native-date-picker 5.0.13 stops iOS apps from launching on this React Native, so iOS does not link it.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@/context/theme';

export function TimeWheel({ date, onChange }) {
  const { dark } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      locale="en-GB"
      timeZoneName="UTC"
      themeVariant={dark ? 'dark' : 'light'}
      value={date}
      onChange={(_event, chosen) => chosen && onChange(chosen)}
      style={{ alignSelf: 'center' }}
    />
  );
}
