import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { signedInUser, useSession } from '@/services/account/session';
import { backend } from './client';
import { isAnothers } from './queryClient';

/**
 * `scope` is 'public', 'viewer' (the answer differs once signed in) or 'account' (it needs sign-in).
 * The last two carry the account in their key, so that one account's copy is never found by another.
 */
function useScope({ key, params = {}, scope = 'public', enabled = true }) {
  const ready = useSession((session) => session.ready);
  const accountId = useSession((session) => (scope === 'public' ? undefined : signedInUser(session)?.id));
  return {
    queryKey: [...key, { params, accountId }],
    enabled: enabled && ready && (scope !== 'account' || accountId !== undefined),
  };
}

/** As `placeholderData`, shows a read's last answer while the next loads, but never one account's to another. */
export const keepUnlessAnothers = (data, query) => (query && isAnothers(query) ? undefined : data);

/** One cached GET. Further options go to react-query. */
export function useRead({ key, path, params, scope, enabled, ...options }) {
  return useQuery({
    ...options,
    ...useScope({ key, params, scope, enabled }),
    queryFn: () => backend.get(path, params),
  });
}

/** A cached `{items, nextCursor}` list, with its pages joined in `items`. */
export function usePagedRead({ key, path, params, scope, enabled, ...options }) {
  const read = useInfiniteQuery({
    ...options,
    ...useScope({ key, params, scope, enabled }),
    queryFn: ({ pageParam }) => backend.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = read.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const loadMore = () => read.hasNextPage && !read.isFetching && read.fetchNextPage();
  return { ...read, items, total: pages?.[0].total, loadMore };
}
