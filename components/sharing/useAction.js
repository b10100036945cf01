import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explainError, translateSentence } from '@/services/backend/explainError';

// For these two the backend's own sentence says more than the app's usual "no longer there".
const ABOUT_THE_CODE = [404, 410];

/** Runs one call to the backend at a time: `run(job)`, whether one is `busy`, and the last one's `failure` in words. */
export function useAction() {
  const { t } = useTranslation();
  const [{ busy, error }, setState] = useState({});

  async function run(job) {
    setState({ busy: true });
    try {
      await job();
      setState({});
    } catch (caught) {
      setState({ error: caught });
    }
  }

  const isAboutCode = error && !error.transient && ABOUT_THE_CODE.includes(error.status);
  const failure = error && (isAboutCode ? translateSentence(t, error.message) : explainError(error, t));
  return { run, busy, failure, reset: () => setState({}) };
}
