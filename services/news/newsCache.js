// An article can be cached in the whole feed, in its category's feed and by itself.
import { backend } from '@/services/backend/client';
import { queryClient } from '@/services/backend/queryClient';

export const FEEDS = ['news', 'feed'];
export const articleKey = (id) => ['news', 'article', id];

/** Each article that any cached feed holds, newest first. */
export function articlesInFeeds() {
  const pages = queryClient.getQueriesData({ queryKey: FEEDS }).flatMap(([, feed]) => feed?.pages ?? []);
  const byId = new Map(pages.flatMap(({ items }) => items).map((article) => [article.id, article]));
  return [...byId.values()].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

export function forgetArticles(ids) {
  const gone = new Set(ids);
  const holdsOne = ({ items }) => items.some(({ id }) => gone.has(id));
  const without = (page) => ({ ...page, items: page.items.filter(({ id }) => !gone.has(id)) });
  // Only the data is touched: setQueryData would also pass an offline copy off as freshly fetched.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['news'] })) {
    const { data } = query.state;
    if (data?.pages?.some(holdsOne)) query.setState({ data: { ...data, pages: data.pages.map(without) } });
    if (!gone.has(data?.id)) continue;
    query.setState({ data: undefined });
    if (query.isActive() && !query.state.error) queryClient.refetchQueries({ queryKey: query.queryKey });
  }
}

/** If the backend cannot be asked now, the next refresh asks again. */
export async function forgetWithdrawn() {
  const withdrawn = await backend.get('/news/withdrawn', { limit: 100 }).catch(() => null);
  if (withdrawn) forgetArticles(withdrawn.items.map(({ id }) => id));
}
