import { useState } from 'react';
import { TextField } from './TextField';

// A Chinese keyboard may type full-width digits. Text that is no number stays text, for the schema to refuse.
function numberIn(text) {
  const plain = text.normalize('NFKC').trim();
  if (plain === '') return null;
  return /^\d+(\.\d*)?$/.test(plain) ? Number(plain) : text;
}

/** A TextField whose value is a number, or null while it is empty. */
export function NumberField({ value, onChange, decimal, ...field }) {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      value={numberIn(typed) === value ? typed : String(value ?? '')}
      onChange={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
      {...field}
    />
  );
}
