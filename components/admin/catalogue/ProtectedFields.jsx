import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/common/ChoiceField';
import { fieldName } from '../words';

/** A chip for each of an elective's `entered` marks. Unticking one adds it to `released`. */
export function ProtectedFields({ entered, released, onChange }) {
  const { t } = useTranslation();
  // An import never changes a code, and the two ends of a credit range share one chip.
  const marks = entered.filter((mark) => mark !== 'code' && mark !== 'creditMax');
  if (marks.length === 0) return null;
  const optionOf = (value) => {
    const [field, term] = value.split(':');
    return { value, label: fieldName(t, { field, term }) };
  };
  const keepOnly = (kept) =>
    onChange(
      marks.filter((mark) => !kept.includes(mark)).flatMap((mark) => (mark === 'credit' ? [mark, 'creditMax'] : mark)),
    );
  return (
    <ChoiceField
      label={t('admin.catalogue.entered')}
      hint={t('admin.catalogue.enteredHint')}
      value={marks.filter((mark) => !released.includes(mark))}
      onChange={keepOnly}
      options={marks.map(optionOf)}
      multiple
    />
  );
}
