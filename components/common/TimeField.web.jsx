import { unstable_createElement as createElement } from 'react-native';
import { useTheme } from '@/context/theme';
import { Field, useInputStyles } from './Field';

export function TimeField({ label, hideLabel, hint, error, grow, value, onChange }) {
  const { dark, space, type } = useTheme();
  const styles = useInputStyles();
  return (
    <Field label={!hideLabel && label} hint={hint} error={error} grow={grow}>
      {createElement('input', {
        type: 'time',
        'aria-label': label,
        value: value ?? '',
        onChange: (event) => onChange(event.target.value),
        style: [
          styles.box,
          styles.text,
          error && styles.invalid,
          { paddingHorizontal: space.sm, fontSize: type.label.fontSize },
          { borderStyle: 'solid', boxSizing: 'border-box', width: '100%', colorScheme: dark ? 'dark' : 'light' },
        ],
      })}
    </Field>
  );
}
