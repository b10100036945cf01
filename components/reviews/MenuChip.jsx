import { useState } from 'react';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Sheet } from '@/components/common/Sheet';

/** A chip that opens a sheet of options. */
export function MenuChip({ title, label, selected, options, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  function choose(choice) {
    setOpen(false);
    onChange(choice);
  }
  return (
    <>
      <Chip role="button" label={label} selected={selected} trailingIcon="chevron-down" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ChipGroup label={title} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
