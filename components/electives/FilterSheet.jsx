import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChoiceField } from '@/components/common/ChoiceField';
import { Field } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { facetsOf } from '@/domain/electives/facets';
import { activeFilters } from '@/domain/electives/filters';
import { TIMES_OF_DAY } from '@/domain/electives/meetings';
import { ASSESSMENTS } from '@/domain/schemas/elective';
import { WEEKDAYS } from '@/domain/time/dates';
import { clearFilters, setFilter, useChoices } from '@/services/catalogue/choices';
import { useCatalogue } from '@/services/catalogue/useCatalogue';
import { useFit } from '@/services/catalogue/useFit';
import { FacetField } from './FacetField';
import { CHOICE_LABELS } from './labels';

const THRESHOLDS = { minGrading: [3, 3.5, 4, 4.5], minOverall: [3, 3.5, 4, 4.5], maxWorkload: [3.5, 3, 2.5, 2] };

/** Every filter. Changes apply at once, and the button counts what they leave. */
export function FilterSheet({ total, onClose }) {
  const { t } = useTranslation();
  const filters = useChoices((choices) => choices.filters);
  const { index } = useCatalogue();
  const { semester } = useFit();
  const facets = useMemo(() => facetsOf(index), [index]);

  const field = (name, whenOff) => ({
    label: t(`electives.filters.${name}`),
    value: filters[name] ?? whenOff,
    onChange: (value) => setFilter(name, value),
  });
  const several = (name, choices, labelOf = (value) => CHOICE_LABELS[name](t, value)) =>
    choices.length > 0 && (
      <ChoiceField multiple {...field(name, [])} options={choices.map((value) => ({ value, label: labelOf(value) }))} />
    );
  const toggle = (name, label) => (
    <Chip label={label} selected={Boolean(filters[name])} onPress={() => setFilter(name, !filters[name])} />
  );

  return (
    <Sheet
      title={t('electives.filters.title')}
      onClose={onClose}
      actions={
        activeFilters(filters).length > 0 && (
          <Button kind="text" compact label={t('electives.filters.clear')} onPress={clearFilters} />
        )
      }
      footer={<Button aria-live="polite" label={t('electives.filters.show', { count: total })} onPress={onClose} />}
    >
      {Object.entries(THRESHOLDS).map(([name, limits]) => (
        <ChoiceField
          key={name}
          {...field(name, null)}
          options={[null, ...limits].map((value) => ({
            value,
            label: value ? t(`electives.filters.${name}Choice`, { value }) : t('electives.filters.any'),
          }))}
        />
      ))}
      <Row wrap>{toggle('enoughReviews', t('electives.active.enoughReviews'))}</Row>
      {several('assessment', ASSESSMENTS)}
      {semester && (
        <Field label={t('electives.filters.timetable')} hint={t('electives.filters.fitsHint', { name: semester.name })}>
          <Row wrap>
            {toggle('fits', t('electives.quick.fits'))}
            {filters.fits && toggle('includeTimeUnknown', t('electives.filters.includeTimeUnknown'))}
          </Row>
        </Field>
      )}
      {several('weekday', WEEKDAYS)}
      {several('timeOfDay', TIMES_OF_DAY)}
      {several('credit', facets.credit, String)}
      <FacetField {...field('category', [])} facets={facets.category} />
      <FacetField {...field('department', [])} facets={facets.department} />
    </Sheet>
  );
}
