import { router, useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Stack';
import { TabScreen } from '@/components/common/TabScreen';
import { themedStyles } from '@/context/theme';
import { activeFilters } from '@/domain/electives/filters';
import { afterFrame } from '@/helpers/afterFrame';
import { useCatalogueStore } from '@/services/catalogue/catalogueStore';
import { useChoices } from '@/services/catalogue/choices';
import { refreshStaleCatalogue, useShortlistCount } from '@/services/catalogue/useCatalogue';
import { CountedButton } from './CountedButton';
import { FilterChips } from './FilterChips';
import { Results } from './Results';
import { SearchBox } from './SearchBox';

/** The tab's header can be drawn ahead of time. The catalogue is neither read nor fetched before the first visit. */
export function ElectivesTab() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isVisited, setIsVisited] = useState(false);
  useFocusEffect(
    useCallback(
      () =>
        afterFrame(() => {
          refreshStaleCatalogue();
          startTransition(() => setIsVisited(true));
        }),
      [],
    ),
  );
  const hasCatalogue = useCatalogueStore((state) => state.catalogue !== null);
  const filterCount = useChoices((choices) => activeFilters(choices.filters).length);
  const shortlisted = useShortlistCount();

  const [text, setText] = useState('');
  // The typed letter is drawn first, and the rows follow.
  const q = useDeferredValue(text);
  const [isFiltering, setIsFiltering] = useState(false);
  const clearSearch = useCallback(() => setText(''), []);
  const closeFilters = useCallback(() => setIsFiltering(false), []);

  return (
    <TabScreen
      shared
      title={t('common.tabs.electives')}
      actions={
        <CountedButton
          icon="bookmarks-outline"
          count={shortlisted}
          label={t('electives.shortlist.open', { count: shortlisted })}
          onPress={() => router.push('/shortlist')}
        />
      }
      below={
        <>
          <Row gap="xs" style={styles.searchRow}>
            <SearchBox
              label={t('electives.search')}
              placeholder={t('electives.searchHint')}
              value={text}
              onChange={setText}
            />
            <CountedButton
              icon="options-outline"
              count={filterCount}
              label={t('electives.filters.open', { count: filterCount })}
              disabled={!hasCatalogue}
              onPress={() => setIsFiltering(true)}
            />
          </Row>
          <FilterChips />
        </>
      }
    >
      {isVisited && (
        <Results q={q} isFiltering={isFiltering} onCloseFilters={closeFilters} onClearSearch={clearSearch} />
      )}
    </TabScreen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  searchRow: { paddingLeft: space.lg, paddingRight: space.sm },
}));
