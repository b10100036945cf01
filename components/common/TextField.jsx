import { TextInput } from 'react-native';
import { useTheme } from '@/context/theme';
import { Field, useInputStyles } from './Field';

/** Takes Field's and TextInput's props, but `onChange` gets the text. */
export function TextField({ label, trailing, hint, error, grow, value, onChange, multiline, style, ...input }) {
  const { colors } = useTheme();
  const styles = useInputStyles();
  return (
    <Field label={label} trailing={trailing} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        style={[styles.box, styles.text, multiline && styles.multiline, error && styles.invalid, style]}
        {...input}
      />
    </Field>
  );
}
