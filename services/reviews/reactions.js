// Votes and reports need the network. They are not queued: a failure is shown at once and loses no writing.
import { useMutation } from '@tanstack/react-query';
import { backend } from '@/services/backend/client';
import { discardDraft, readDraft, saveDraft } from '@/services/backend/drafts';
import { changeOwnReads } from '@/services/backend/queryClient';
import { reviewKeys } from './reviewReads';

/** Changes a review where it stands in every cached list, so that the list does not reorder under the reader's thumb. */
function changeCached({ id, electiveId }, change) {
  const inPage = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === id ? { ...item, ...change } : item)),
  });
  changeOwnReads(reviewKeys.list(electiveId), (list) => ({ ...list, pages: list.pages.map(inPage) }));
}

/** `voted` and `helpfulCount` show a vote while it is on its way, and fall back if it fails. */
export function useVote(review, { onError }) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (voted) => backend[voted ? 'put' : 'delete'](`/reviews/${review.id}/vote`),
    scope: { id: `vote/${review.id}` },
    onSuccess: (tally) => changeCached(review, tally),
    onError,
  });
  const voted = isPending ? variables : review.voted;
  return { voted, helpfulCount: review.helpfulCount + (voted - review.voted), toggle: () => mutate(!voted) };
}

const reportKey = (review) => `report/${review.id}`;

/** A report that could not be sent. A 401 closes its sheet, so its words are kept for the next try. */
export const unsentReport = (review) => readDraft(reportKey(review))?.values;

export const discardReport = (review) => discardDraft(reportKey(review));

export async function reportReview(review, report) {
  saveDraft(reportKey(review), report);
  await backend.put(`/reviews/${review.id}/report`, report);
  discardReport(review);
  changeCached(review, { reported: true });
}
