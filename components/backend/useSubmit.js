import { useTranslation } from 'react-i18next';
import { showRefusal } from './showRefusal';

/** Props for the button that sends a form to the backend. A failure is shown on the form, which keeps its values. */
export function useSubmit(form, call) {
  const { t } = useTranslation();
  const busy = form.formState.isSubmitting;
  const submit = form.handleSubmit((values) => call(values).catch((error) => showRefusal(form, error, t)));
  return { busy, onPress: () => busy || submit() };
}
