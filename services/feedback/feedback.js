import { saveDraft, useDraft } from '@/services/backend/drafts';
import { send, useWaiting } from '@/services/backend/sendQueue';
import { newId } from '@/services/newId';

const DRAFT = 'feedback';
const SEND_PREFIX = 'feedback/';

/** What is typed but not sent, and the refusal that brought it back, if one did. */
export function useFeedbackDraft() {
  const draft = useDraft(DRAFT);
  return { text: draft?.values.text ?? '', refusal: draft?.refusal, setText: (text) => saveDraft(DRAFT, { text }) };
}

export const useWaitingFeedback = () => useWaiting(SEND_PREFIX).map(({ request }) => request.body);

export function sendFeedback(text, title) {
  const id = newId();
  return send({
    key: SEND_PREFIX + id,
    title,
    request: { method: 'post', path: '/feedback', body: { id, text } },
    draft: { key: DRAFT, values: { text } },
  });
}
