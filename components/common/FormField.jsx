import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a field component, TextField unless `as` names another, to one value of a `useSchemaForm` form. */
export function FormField({ form, name, as: Control = TextField, onChanged, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Control
      // A failed save moves the focus to the first wrong text field, which also scrolls it into view.
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChanged?.(value);
      }}
      {...props}
    />
  );
}
