import { set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validate } from '@/domain/schemas/validate';
import { formatProblem } from './format';

/** A react-hook-form form checked by a schema from domain/. `handleSubmit` gets the schema's output. */
export function useSchemaForm(schema, defaultValues) {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver(input) {
      const { value, problems } = validate(schema, input);
      const errors = {};
      for (const [path, problem] of Object.entries(problems ?? {})) {
        set(errors, path || 'root', { type: 'validate', message: formatProblem(t, problem) });
      }
      return { values: value ?? {}, errors };
    },
  });
}
