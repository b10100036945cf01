import { explainError, translateSentence } from '@/services/backend/explainError';

export const describeRefusal = (t, { sentence, detail }) =>
  [translateSentence(t, sentence), detail].filter(Boolean).join(': ');

/** Why a preview or an import failed. */
export const describeFailure = (t, error) =>
  error.code === 'importRefused'
    ? describeRefusal(t, { sentence: error.fields.file, detail: error.fields.detail })
    : explainError(error, t);
