import { useTranslation } from 'react-i18next';
import { ChipGroup } from './ChipGroup';
import { PickerField } from './PickerField';

/** One of more options than fit in the form itself. */
export function SelectField({ options, value, onChange, ...field }) {
  const { t } = useTranslation();
  const text = options.find((option) => option.value === value)?.label;
  return (
    <PickerField text={text} placeholder={t('common.choose')} {...field}>
      {(close) => (
        <ChipGroup
          label={field.label}
          options={options}
          value={value}
          onChange={(choice) => {
            onChange(choice);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
