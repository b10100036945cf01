import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { BodyScroller } from './Body';
import { scrollToView } from './scrollToView';
import { Column } from './Stack';
import { TextField } from './TextField';

/** Binds a field component, TextField unless `as` names another, to one value of a `useSchemaForm` form. */
export function FormField({ form, name, as: Control = TextField, grow, onChanged, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const scroller = useContext(BodyScroller);
  const frame = useRef(null);
  const input = useRef(null);
  // A failed save calls `focus` on the first wrong field. Chips and pickers take no focus, so they are scrolled to.
  useImperativeHandle(field.ref, () => ({
    focus: () => (input.current ? input.current.focus() : scrollToView(scroller.current, frame.current)),
  }));
  return (
    <Column ref={frame} grow={grow} collapsable={false}>
      <Control
        ref={input}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(value) => {
          field.onChange(value);
          onChanged?.(value);
        }}
        {...props}
      />
    </Column>
  );
}
