import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { clearFilters, setFilter } from '@/services/catalogue/choices';
import { formatFilter } from './labels';

const SUGGESTIONS = 3;

/** Says why nothing was found, and offers the smallest change that finds something. */
export function NoResults({ query, loosen, onClearSearch }) {
  const { t } = useTranslation();
  const q = query.q.trim();
  if (loosen.unfiltered === 0 && q) {
    return (
      <EmptyState
        icon="search"
        title={t('electives.none.noMatch', { q })}
        text={t('electives.none.searchTips')}
        action={{ label: t('electives.clearSearch'), onPress: onClearSearch }}
      />
    );
  }
  if (loosen.unfiltered === 0) {
    return (
      <EmptyState icon="library-outline" title={t('electives.none.emptyTitle')} text={t('electives.none.emptyText')} />
    );
  }
  return (
    <EmptyState
      icon="options-outline"
      title={t('electives.none.filtered')}
      text={t(loosen.filters.length > 0 ? 'electives.none.loosenOne' : 'electives.none.loosenSeveral')}
    >
      {loosen.filters.slice(0, SUGGESTIONS).map(({ name, total }) => (
        <Button
          key={name}
          kind="soft"
          compact
          label={t('electives.none.without', { filter: formatFilter(t, query, name), count: total })}
          onPress={() => setFilter(name, undefined)}
        />
      ))}
      <Button
        kind="text"
        compact
        label={t('electives.none.clearAll', { count: loosen.unfiltered })}
        onPress={clearFilters}
      />
    </EmptyState>
  );
}
