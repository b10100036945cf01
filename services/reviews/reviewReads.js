import { usePagedRead, useRead } from '@/services/backend/reads';

export const reviewKeys = {
  /** Everything about one elective that a review of it changes. */
  elective: (electiveId) => ['elective', electiveId],
  reviews: (electiveId) => ['elective', electiveId, 'reviews'],
  own: (electiveId) => ['elective', electiveId, 'own-review'],
  mine: ['my-reviews'],
};

export const electivePath = (electiveId) => `/electives/${encodeURIComponent(electiveId)}`;

export const useElectiveRead = (electiveId) =>
  useRead({ key: reviewKeys.elective(electiveId), path: electivePath(electiveId) });

/** `view` is `{sort, teacher, term}`. */
export const useReviewList = (electiveId, view) =>
  usePagedRead({
    key: reviewKeys.reviews(electiveId),
    path: `${electivePath(electiveId)}/reviews`,
    params: view,
    scope: 'viewer',
  });

export const useOwnReviewRead = (electiveId) =>
  useRead({ key: reviewKeys.own(electiveId), path: `${electivePath(electiveId)}/review`, scope: 'account' });

export const useMyReviewList = () => usePagedRead({ key: reviewKeys.mine, path: '/account/reviews', scope: 'account' });
