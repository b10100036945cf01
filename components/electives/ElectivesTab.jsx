import { router, useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadState } from '@/components/backend/ReadState';
import { EmptyState } from '@/components/common/EmptyState';
import { Loading } from '@/components/common/Loading';
import { SplitView } from '@/components/common/SplitView';
import { Row } from '@/components/common/Stack';
import { TabScreen } from '@/components/common/TabScreen';
import { ElectiveDetail } from '@/components/reviews/ElectiveDetail';
import { themedStyles } from '@/context/theme';
import { activeFilters } from '@/domain/electives/filters';
import { useIsWide } from '@/helpers/useIsWide';
import { useCatalogueStore } from '@/services/catalogue/catalogueStore';
import { useChoices } from '@/services/catalogue/choices';
import { refreshStaleCatalogue, useCatalogueElectives, useCatalogueSync } from '@/services/catalogue/useCatalogue';
import { useSearch } from '@/services/catalogue/useSearch';
import { CountedButton } from './CountedButton';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { ResultList } from './ResultList';
import { openElective } from './routes';
import { SearchBox } from './SearchBox';

export function ElectivesTab() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const sync = useCatalogueSync();
  useFocusEffect(refreshStaleCatalogue);
  const opened = useCatalogueStore((state) => state.opened);
  const shortlisted = useCatalogueElectives(useChoices((choices) => choices.shortlist)).length;

  const [text, setText] = useState('');
  const [isFiltering, setIsFiltering] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  // The typed letter is drawn first, and the rows follow.
  const search = useSearch(useDeferredValue(text));
  const clearSearch = useCallback(() => setText(''), []);
  const filterCount = activeFilters(search.query).length;

  const list = search.found ? (
    <ResultList
      search={search}
      syncError={sync.error}
      selectedId={isWide ? selectedId : null}
      onOpen={isWide ? setSelectedId : openElective}
      onRefresh={sync.refetch}
      onClearSearch={clearSearch}
    />
  ) : (
    <View style={styles.centred}>{opened ? <ReadState read={sync}>{() => null}</ReadState> : <Loading />}</View>
  );
  const detail = selectedId ? (
    <ElectiveDetail key={selectedId} electiveId={selectedId} />
  ) : (
    <View style={styles.centred}>
      <EmptyState icon="school-outline" title={t('electives.pick.title')} text={t('electives.pick.text')} />
    </View>
  );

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
              disabled={!search.found}
              onPress={() => setIsFiltering(true)}
            />
          </Row>
          <FilterChips />
        </>
      }
    >
      <SplitView list={list} detail={detail} />
      {isFiltering && <FilterSheet total={search.found.total} onClose={() => setIsFiltering(false)} />}
    </TabScreen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  searchRow: { paddingLeft: space.lg, paddingRight: space.sm },
  centred: { flex: 1, justifyContent: 'center' },
}));
