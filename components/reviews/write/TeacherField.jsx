import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Column } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { inTermOrder, teachersOf } from '@/domain/electives/offerings';
import { MAX_TEACHER_LENGTH } from '@/domain/schemas/review';

const MAX_SUGGESTIONS = 6;

/** Scores are grouped by the teacher's name, so the spellings already known are one tap away. */
export function TeacherField({ elective, term, value, onChange, ...field }) {
  const { t } = useTranslation();
  const known = teachersOf([...inTermOrder(elective.offerings, term), ...(elective.teachers ?? [])]);
  const typed = known.includes(value) ? '' : value.trim().toLowerCase();
  const suggestions = known
    .filter((name) => name.length <= MAX_TEACHER_LENGTH && name.toLowerCase().includes(typed))
    .slice(0, MAX_SUGGESTIONS);
  return (
    <Column gap="xs">
      <TextField
        label={t('reviews.fields.teacher')}
        placeholder={t('reviews.write.optional')}
        autoCorrect={false}
        value={value}
        onChange={onChange}
        {...field}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('reviews.write.knownTeachers')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={value}
          onChange={(name) => onChange(name === value ? '' : name)}
        />
      )}
    </Column>
  );
}
