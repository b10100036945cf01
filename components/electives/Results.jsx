import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadFailure } from '@/components/backend/ReadState';
import { EmptyState } from '@/components/common/EmptyState';
import { Loading } from '@/components/common/Loading';
import { SplitView } from '@/components/common/SplitView';
import { ElectiveDetail } from '@/components/reviews/ElectiveDetail';
import { themedStyles } from '@/context/theme';
import { useIsWide } from '@/helpers/useIsWide';
import { useCatalogueSync } from '@/services/catalogue/useCatalogue';
import { useSearch } from '@/services/catalogue/useSearch';
import { FilterSheet } from './FilterSheet';
import { ResultList } from './ResultList';
import { openElective } from './routes';

/** What the search finds, beside the chosen course on a tablet, and the filter sheet that counts it. */
export const Results = memo(function Results({ q, isFiltering, onCloseFilters, onClearSearch }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { error, refetch } = useCatalogueSync();
  const search = useSearch(q);
  const [selectedId, setSelectedId] = useState(null);

  const list = search.found ? (
    <ResultList
      search={search}
      syncError={error}
      selectedId={isWide ? selectedId : null}
      onOpen={isWide ? setSelectedId : openElective}
      onRefresh={refetch}
      onClearSearch={onClearSearch}
    />
  ) : (
    <View style={styles.centred}>{error ? <ReadFailure error={error} onRetry={refetch} /> : <Loading />}</View>
  );
  return (
    <>
      <SplitView
        list={list}
        detail={selectedId && <ElectiveDetail key={selectedId} electiveId={selectedId} />}
        prompt={<EmptyState icon="school-outline" title={t('electives.pick.title')} text={t('electives.pick.text')} />}
      />
      {isFiltering && search.found && <FilterSheet total={search.found.total} onClose={onCloseFilters} />}
    </>
  );
});

const useStyles = themedStyles(() => ({ centred: { flex: 1, justifyContent: 'center' } }));
