import { ChipGroup } from './ChipGroup';
import { Field } from './Field';

/** A labelled ChipGroup. */
export function ChoiceField({ label, trailing, hint, error, options, value, onChange, multiple }) {
  return (
    <Field label={label} trailing={trailing} hint={hint} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} multiple={multiple} />
    </Field>
  );
}
