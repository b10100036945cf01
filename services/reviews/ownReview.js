// One person's review of one elective can be in three places at once: published, waiting to be sent, and a draft.
import { backend } from '@/services/backend/client';
import { discardDraft, keepOnlyDraft, readDraft, saveDraft, useDrafts } from '@/services/backend/drafts';
import { changeOwnReads, refreshReads } from '@/services/backend/queryClient';
import { useRead } from '@/services/backend/reads';
import { retryNow, send, useWaiting, withdraw } from '@/services/backend/sendQueue';
import { electivePath, readsChangedByReview, reviewKeys, useMyReviews } from './reviewReads';

const PREFIX = 'review/';
const keyOf = (electiveId) => PREFIX + electiveId;
const pathOf = (electiveId) => `${electivePath(electiveId)}/review`;

// The course's name is kept with the text, so that My reviews can list it with no network.
const withCourse = ({ id, name }, review) => ({ elective: { id, name }, review });

const reviewDraft = (draft) => ({ ...draft.values, refusal: draft.refusal, keepOnly: () => keepOnlyDraft(draft) });

/**
 * `published` is null when there is none, and undefined while that is not known.
 * `draft` is the first of `drafts`. There are several when one was typed signed out, or came back from the queue.
 */
export function useOwnReview(electiveId) {
  const read = useRead({ key: reviewKeys.own(electiveId), path: pathOf(electiveId), scope: 'account' });
  const listed = useMyReviews({ enabled: false }).items.find((review) => review.electiveId === electiveId);
  const key = keyOf(electiveId);
  const drafts = useDrafts(key)
    .filter((draft) => draft.key === key)
    .map(reviewDraft);
  return {
    published: read.data ? read.data.review : listed,
    waiting: useWaiting(key).find((item) => item.key === key)?.draft.values.review,
    draft: drafts[0],
    drafts,
    isFirstLoad: read.isLoading && !read.isFetched && !listed,
    error: read.error,
  };
}

/** The reviews that only this device has, one draft for each course, as `{elective, review, refusal?}`. */
export function useUnsentReviews() {
  return {
    waiting: useWaiting(PREFIX).map((item) => item.draft.values),
    drafts: useDrafts(PREFIX)
      .filter((draft) => draft === readDraft(draft.key))
      .map(reviewDraft),
  };
}

export const readReviewDraft = (electiveId) => readDraft(keyOf(electiveId))?.values.review;

export const saveReviewDraft = (elective, review) => saveDraft(keyOf(elective.id), withCourse(elective, review));

export const discardReviewDraft = (electiveId) => discardDraft(keyOf(electiveId));

// The refresh that follows a change can be slow or fail, and the old version must not show meanwhile.
const showPublished = (electiveId, review) => changeOwnReads(reviewKeys.own(electiveId), () => ({ review }));

/** Gives the send queue's `{outcome, error}`. The route is an upsert, so a repeat changes nothing. */
export async function sendReview(elective, review) {
  const result = await send({
    key: keyOf(elective.id),
    title: elective.name,
    request: { method: 'put', path: pathOf(elective.id), body: review },
    draft: { key: keyOf(elective.id), values: withCourse(elective, review) },
    refresh: readsChangedByReview(elective.id),
  });
  if (result.outcome === 'sent') showPublished(elective.id, result.answer);
  return result;
}

export const retryReview = (electiveId) => retryNow(keyOf(electiveId));

/** Turns a waiting review back into a draft. An earlier try may have arrived unanswered, hence the refresh. */
export async function stopSending(electiveId) {
  await withdraw(keyOf(electiveId));
  refreshReads(...readsChangedByReview(electiveId));
}

/** Needs the network. It is offered only while no newer version is waiting, which would bring the review back. */
export async function deleteReview(electiveId) {
  await backend.delete(pathOf(electiveId));
  showPublished(electiveId, null);
  await refreshReads(...readsChangedByReview(electiveId));
}
