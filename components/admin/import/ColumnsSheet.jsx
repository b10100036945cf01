import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { PickerField } from '@/components/common/PickerField';
import { Sheet } from '@/components/common/Sheet';

/** Which columns hold each field. `map` has only the fields that were chosen by hand. */
export function ColumnsSheet({ report: { fields, columns, mapping, unmapped }, map, onApply, onClose }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(map);
  const options = columns.map(({ name }) => ({ value: name, label: name }));
  const exampleOf = (names) => names.map((name) => columns.find((column) => column.name === name).example).join(' ');

  function picker(field) {
    const names = chosen[field] ?? mapping[field] ?? [];
    return (
      <PickerField
        key={field}
        label={t(`admin.fields.${field}`)}
        text={names.join(' + ')}
        placeholder={t('admin.import.noColumn')}
        hint={names.length > 0 && t('admin.import.example', { example: exampleOf(names) })}
        error={names.length === 0 && unmapped.includes(field) && t('admin.import.needed')}
      >
        {(close) => (
          <>
            <ChoiceField
              multiple
              label={t('admin.import.columns')}
              hint={t('admin.import.joinHint')}
              options={options}
              value={names}
              onChange={(value) => setChosen({ ...chosen, [field]: value })}
            />
            <Button label={t('common.done')} onPress={close} />
          </>
        )}
      </PickerField>
    );
  }

  return (
    <Sheet
      title={t('admin.import.columns')}
      onClose={onClose}
      footer={<Button label={t('admin.import.apply')} onPress={() => onApply(chosen)} />}
    >
      {fields.map(picker)}
    </Sheet>
  );
}
