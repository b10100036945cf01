import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FormField } from '@/components/common/FormField';
import { SettingCard } from '@/components/common/SettingCard';
import { Row } from '@/components/common/Stack';
import { TimeField } from '@/components/common/TimeField';
import { themedStyles } from '@/context/theme';
import { periodTimes } from '@/domain/timetable/bells';
import { MAX_PERIODS, USUAL_PERIODS } from '@/domain/timetable/limits';
import { useCampus } from '@/services/campus/campusStore';

export function BellEditor({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const campus = useCampus();
  const [isOpen, setOpen] = useState(false);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'bells' });
  const bells = useWatch({ control: form.control, name: 'bells' });
  const errors = useFormState({ control: form.control }).errors.bells;
  const count = bells.length;
  const summary = t('timetable.bells.summary', { count, ...periodTimes(bells, { startPeriod: 1, endPeriod: count }) });
  const card = { icon: 'notifications-outline', title: t('timetable.bells.title'), text: summary };

  if (!isOpen && !errors) return <SettingCard {...card} onPress={() => setOpen(true)} />;
  return (
    <SettingCard {...card}>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <AppText variant="label" color="muted" style={styles.number}>
            {index + 1}
          </AppText>
          {['start', 'end'].map((edge) => (
            <FormField
              key={edge}
              form={form}
              name={`bells.${index}.${edge}`}
              as={TimeField}
              label={t(`timetable.bells.${edge}`, { period: index + 1 })}
              hideLabel
              grow
            />
          ))}
        </Row>
      ))}
      <Field error={errors?.message ?? errors?.root?.message}>
        <Row wrap>
          {count < MAX_PERIODS && (
            <Button
              kind="soft"
              compact
              icon="add"
              label={t('timetable.bells.add')}
              onPress={() => append(campus.bells[count], { shouldFocus: false })}
            />
          )}
          {count > USUAL_PERIODS && (
            <Button kind="text" compact label={t('timetable.bells.remove')} onPress={() => remove(count - 1)} />
          )}
        </Row>
      </Field>
    </SettingCard>
  );
}

const useStyles = themedStyles(({ space }) => ({ number: { minWidth: space.xl, paddingTop: space.lg } }));
