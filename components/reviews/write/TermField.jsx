import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { PickerField } from '@/components/common/PickerField';
import { Column } from '@/components/common/Stack';
import { recentYears } from '@/domain/reviews/recentYears';
import { formatTerm } from '@/helpers/format';
import { useToday } from '@/services/campus/now';

function YearRow({ year, terms, value, onChange }) {
  const { t } = useTranslation();
  const options = terms.map((key) => ({
    value: key,
    label: t(`reviews.write.terms.${key.at(-1)}`),
    'aria-label': formatTerm(t, key),
  }));
  return (
    <Column gap="hair">
      <AppText variant="label" color="muted">
        {year}
      </AppText>
      <ChipGroup label={year} options={options} value={value} onChange={onChange} />
    </Column>
  );
}

/** No term is preselected: a default would file many reviews under a term in which the course was not taken. */
export function TermField({ value, error, onChange }) {
  const { t } = useTranslation();
  const years = recentYears(useToday());
  return (
    <PickerField
      label={t('reviews.fields.term')}
      text={value && formatTerm(t, value)}
      placeholder={t('common.choose')}
      error={error}
    >
      {(close) => (
        <Column gap="sm">
          {years.map((year) => (
            <YearRow
              key={year.year}
              {...year}
              value={value}
              onChange={(term) => {
                onChange(term);
                close();
              }}
            />
          ))}
        </Column>
      )}
    </PickerField>
  );
}
