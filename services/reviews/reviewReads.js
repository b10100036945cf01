import { useMemo } from 'react';
import { averagesOf } from '@/domain/electives/ratings';
import { keepUnlessAnothers, usePagedRead, useRead } from '@/services/backend/reads';
import { catalogueKeys, useCatalogueElective } from '@/services/catalogue/useCatalogue';

export const reviewKeys = {
  elective: (electiveId) => ['elective', electiveId],
  list: (electiveId) => ['elective', electiveId, 'reviews'],
  own: (electiveId) => ['elective', electiveId, 'own-review'],
  mine: ['my-reviews'],
};

/** Every read that writing or deleting a review of this elective changes. */
export const readsChangedByReview = (electiveId) => [
  reviewKeys.elective(electiveId),
  reviewKeys.mine,
  catalogueKeys.all,
];

export const electivePath = (electiveId) => `/electives/${encodeURIComponent(electiveId)}`;

/**
 * `elective` is the backend's answer, fresh or cached. Without one it is the device's catalogue entry and summary,
 * which lack the `histograms`, `assessments`, `teachers` and `terms`.
 */
export function useElective(electiveId) {
  const read = useRead({ key: reviewKeys.elective(electiveId), path: electivePath(electiveId) });
  const listed = useCatalogueElective(electiveId);
  const elective = useMemo(
    () => read.data ?? (listed && { ...listed.elective, ...listed.summary, ...averagesOf(listed.summary) }),
    [read.data, listed],
  );
  return { data: elective, error: read.error, refetch: read.refetch };
}

/** Other people's reviews. `view` is `{sort, teacher, term}`; the last list stays while another view loads. */
export function useOthersReviews(electiveId, view, { enabled }) {
  const read = usePagedRead({
    key: reviewKeys.list(electiveId),
    path: `${electivePath(electiveId)}/reviews`,
    params: view,
    scope: 'viewer',
    enabled,
    placeholderData: keepUnlessAnothers,
  });
  // A vote cast between two pages can move a review onto both.
  const items = useMemo(
    () => [...new Map(read.items.map((review) => [review.id, review])).values()].filter((review) => !review.mine),
    [read.items],
  );
  return { ...read, items };
}

export const useMyReviews = ({ enabled } = {}) =>
  usePagedRead({ key: reviewKeys.mine, path: '/account/reviews', scope: 'account', enabled });
