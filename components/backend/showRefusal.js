import { get } from 'react-hook-form';
import { explainError, translateSentence } from '@/services/backend/explainError';

/** Puts a failed call on a form: at the fields that the backend named, else where `FormRefusal` stands. */
export function showRefusal(form, error, t) {
  const atFields = Object.entries(error.fields ?? {}).filter(([name]) => get(form.getValues(), name) !== undefined);
  for (const [name, sentence] of atFields) {
    form.setError(name, { message: translateSentence(t, sentence) }, { shouldFocus: true });
  }
  if (atFields.length === 0) form.setError('root', { message: explainError(error, t) });
}
