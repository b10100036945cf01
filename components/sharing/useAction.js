import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { explainError, translateSentence } from '@/services/backend/explainError';

/** For calls about a code: `run(job)`, whether one is `busy`, and the last one's `failure` in words. */
export function useAction() {
  const { t } = useTranslation();
  const { mutate: run, isPending: busy, error, reset } = useMutation({ mutationFn: (job) => job() });
  // Of an unknown or ended code, the backend's own sentence says more than the app's usual "no longer there".
  const failure = error && (error.isGone ? translateSentence(t, error.message) : explainError(error, t));
  return { run, busy, failure, reset };
}
