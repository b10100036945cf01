import { formatProblem } from '@/helpers/format';

const REFUSALS_BY_STATUS = { 403: 'forbidden', 404: 'gone', 410: 'gone', 413: 'tooLarge' };

/** One of the backend's English sentences, in the user's language where a locale has it. */
export const translateSentence = (t, sentence) => formatProblem(t, { sentence });

/** Why a call failed, in a sentence for the user. It takes a BackendError, or a draft's `refusal`. */
export function explainError(error, t) {
  const { kind, status, fields, message, retryAfterMs } = error;
  if (kind === undefined) return t('account.errors.unexpected');
  if (kind === 'busy' && retryAfterMs) return t('account.errors.wait', { count: Math.ceil(retryAfterMs / 60_000) });
  if (kind !== 'refused') return t(`account.errors.${kind}`);

  const sentences = Object.values(fields ?? {});
  if (sentences.length > 0) return sentences.map((sentence) => translateSentence(t, sentence)).join('; ');
  return status in REFUSALS_BY_STATUS
    ? t(`account.errors.${REFUSALS_BY_STATUS[status]}`)
    : translateSentence(t, message);
}
