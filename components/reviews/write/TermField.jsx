import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common/SelectField';
import { recentTerms } from '@/domain/reviews/recentTerms';
import { formatTerm } from '@/helpers/format';
import { useToday } from '@/services/campus/now';

/** No term is preselected: a default would file many reviews under a term in which the course was not taken. */
export function TermField({ value, error, onChange }) {
  const { t } = useTranslation();
  const terms = recentTerms(useToday());
  if (value && !terms.includes(value)) terms.push(value);
  const options = terms.map((key) => ({ value: key, label: formatTerm(t, key) }));
  return (
    <SelectField label={t('reviews.fields.term')} options={options} value={value} error={error} onChange={onChange} />
  );
}
