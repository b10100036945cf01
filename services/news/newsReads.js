import { useEffect } from 'react';
import { usePagedRead, useRead } from '@/services/backend/reads';
import { articleKey, articlesInFeeds, FEEDS, forgetArticles, forgetWithdrawn } from './newsCache';

// A page holds whole articles, so that one that was never opened can still be read offline.
const PAGE_SIZE = 10;

/** A category's feed, or the whole one. Until it has loaded once, `items` come from the other cached feeds. */
export function useFeed(category) {
  const read = usePagedRead({ key: FEEDS, path: '/news', params: { category, limit: PAGE_SIZE } });
  const refreshedAt = read.isFetchedAfterMount && read.dataUpdatedAt;
  useEffect(() => {
    if (refreshedAt) forgetWithdrawn();
  }, [refreshedAt]);
  if (read.data) return read;
  return { ...read, items: articlesInFeeds().filter((article) => !category || article.category === category) };
}

export function useArticle(id) {
  const { data, error, refetch } = useRead({ key: articleKey(id), path: `/news/${encodeURIComponent(id)}` });
  const isGone = Boolean(error?.isGone);
  useEffect(() => {
    if (isGone) forgetArticles([id]);
  }, [isGone, id]);
  return { data: data ?? articlesInFeeds().find((article) => article.id === id), error, refetch, isGone };
}
