import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Field } from '@/components/common/Field';
import { Row } from '@/components/common/Stack';
import { ascending, range } from '@/domain/timetable/numbers';
import { formatWeeks } from '@/helpers/format';

const PRESETS = { all: () => true, odd: (week) => week % 2 === 1, even: (week) => week % 2 === 0, none: () => false };

export function WeeksField({ weekCount, value, onChange, error }) {
  const { t } = useTranslation();
  const weeks = range(1, weekCount);
  const label = t('timetable.weeks');
  return (
    <Field label={label} hint={value.length > 0 && formatWeeks(t, value)} error={error}>
      <Row wrap>
        {Object.entries(PRESETS).map(([name, holds]) => (
          <Chip
            key={name}
            role="button"
            label={t(`timetable.session.${name}`)}
            onPress={() => onChange(weeks.filter(holds))}
          />
        ))}
      </Row>
      <ChipGroup
        multiple
        label={label}
        options={weeks.map((week) => ({ value: week, label: week, 'aria-label': formatWeeks(t, [week]) }))}
        value={value}
        onChange={(chosen) => onChange(ascending(chosen))}
      />
    </Field>
  );
}
