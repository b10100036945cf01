import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { activeFilters } from '@/domain/electives/filters';
import { clearFilters, setFilter } from '@/services/catalogue/choices';
import { formatFilter, formatList } from './labels';

const SUGGESTIONS = 3;

/** Says why nothing was found, and offers the smallest change that finds something. */
export function NoResults({ query, loosen, onClearSearch }) {
  const { t } = useTranslation();
  const { ways, unfiltered, isUnrated } = loosen;
  const q = query.q.trim();
  if (unfiltered === 0 && q) {
    return (
      <EmptyState
        icon="search"
        title={t('electives.none.noMatch', { q })}
        text={t('electives.none.searchTips')}
        action={{ label: t('electives.clearSearch'), onPress: onClearSearch }}
      />
    );
  }
  if (unfiltered === 0) {
    return (
      <EmptyState icon="library-outline" title={t('electives.none.emptyTitle')} text={t('electives.none.emptyText')} />
    );
  }
  const labelOf = (name) => formatFilter(t, query, name);
  const advice = ways[0].names.length === 1 ? 'loosenOne' : 'loosenSeveral';
  return (
    <EmptyState
      icon="options-outline"
      title={t(isUnrated ? 'electives.none.unrated' : 'electives.none.filtered')}
      text={t(`electives.none.${isUnrated ? 'needsReviews' : advice}`)}
    >
      {ways.slice(0, SUGGESTIONS).map(({ names, total }) => (
        <Button
          key={names[0]}
          kind="soft"
          compact
          label={t('electives.none.without', { filter: formatList(t, names.map(labelOf)), count: total })}
          onPress={() => names.forEach((name) => setFilter(name, undefined))}
        />
      ))}
      {ways[0].names.length < activeFilters(query).length && (
        <Button
          kind="text"
          compact
          label={t('electives.none.clearAll', { count: unfiltered })}
          onPress={clearFilters}
        />
      )}
    </EmptyState>
  );
}
