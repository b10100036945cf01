import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';

/** Narrows the rows by one column: to some of its values or, where it has too many to list, by how they start. */
export function RowsSheet({ columns, only, onApply, onClose }) {
  const { t } = useTranslation();
  const [{ column, values }, setOnly] = useState(only);
  const listed = columns.find(({ name }) => name === column)?.values;
  return (
    <Sheet
      title={t('admin.import.rows')}
      onClose={onClose}
      footer={<Button label={t('admin.import.apply')} onPress={() => onApply({ column, values })} />}
    >
      <SelectField
        label={t('admin.import.narrowBy')}
        options={[
          { value: null, label: t('admin.import.allRows') },
          ...columns.map(({ name }) => ({ value: name, label: name })),
        ]}
        value={column}
        onChange={(name) => setOnly({ column: name, values: [] })}
      />
      {listed?.length > 0 && (
        <ChoiceField
          multiple
          label={t('admin.import.values')}
          options={listed.map(({ value, count }) => ({ value, label: `${value} · ${count}` }))}
          value={values}
          onChange={(chosen) => setOnly({ column, values: chosen })}
        />
      )}
      {listed?.length === 0 && (
        <TextField
          label={t('admin.import.startsWith')}
          value={values[0]}
          onChange={(text) => setOnly({ column, values: text ? [text] : [] })}
        />
      )}
    </Sheet>
  );
}
