import { useState } from 'react';
import { AppText } from './AppText';
import { Field, useInputStyles } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** A field that shows its value as `text` and opens a sheet. `children` is a function of the sheet's `close`. */
export function PickerField({
  label,
  hint,
  error,
  grow,
  hideLabel,
  icon = 'chevron-down',
  text,
  placeholder,
  children,
}) {
  const styles = useInputStyles();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Field label={!hideLabel && label} hint={hint} error={error} grow={grow}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        style={[styles.box, styles.picker, error && styles.invalid]}
        onPress={() => setOpen(true)}
      >
        <AppText color={text ? 'text' : 'muted'} grow>
          {text || placeholder}
        </AppText>
        <Icon name={icon} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </Field>
  );
}
