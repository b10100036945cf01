import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { OfflineBanner } from '@/components/backend/OfflineBanner';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { activeFilters } from '@/domain/electives/filters';
import { formatTerm } from '@/helpers/format';
import { usePullToRefresh } from '@/helpers/usePullToRefresh';
import { useCatalogueStore } from '@/services/catalogue/catalogueStore';
import { setFilter } from '@/services/catalogue/choices';
import { useCoursesToReview } from '@/services/catalogue/useCoursesToReview';
import { ElectiveRow } from './ElectiveRow';
import { NoResults } from './NoResults';
import { SortButton } from './SortButton';
import { TakenPrompt } from './TakenPrompt';

// Rows are keyed by place, so a keystroke refills those on screen and mounts none. A recycling list would do the
// same, but it shuffles the order in which a keyboard or a screen reader meets the rows.
const placeKey = (_item, place) => String(place);

/** The rows of `search`, which is useSearch's answer. Only those in view are drawn. */
export const ResultList = memo(function ResultList({
  search,
  syncError,
  selectedId,
  onOpen,
  onRefresh,
  onClearSearch,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, found, showMore, termKey } = search;
  const toReview = useCoursesToReview();
  const unsaved = useCatalogueStore((state) => state.unsaved);
  const list = useRef(null);
  const pull = usePullToRefresh(onRefresh);
  const isBrowsing = query.q.trim() === '' && activeFilters(query).length === 0;

  // Listing the courses of unknown time only adds rows at the end, so the student keeps their place.
  const { includeTimeUnknown, ...question } = query;
  const asked = JSON.stringify(question);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [asked]);

  return (
    <FlatList
      ref={list}
      data={found.items}
      keyExtractor={placeKey}
      renderItem={({ item: { isGuess, ...item }, index }) => (
        <View style={styles.item}>
          {isGuess && index > 0 && !found.items[index - 1].isGuess && (
            <AppText variant="label" color="muted" role="heading" style={styles.guesses}>
              {t('electives.nearMatches')}
            </AppText>
          )}
          <ElectiveRow {...item} termKey={termKey} selected={item.elective.id === selectedId} onOpen={onOpen} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.head}>
          <OfflineBanner error={syncError} onRetry={onRefresh} style={styles.notice} />
          {unsaved && <Banner text={t('electives.unsaved')} style={styles.notice} />}
          {isBrowsing && <TakenPrompt courses={toReview} style={styles.notice} />}
          {found.total > 0 && (
            <Row spread>
              <AppText variant="label" color="muted" role="status">
                {t('electives.courseCount', { count: found.total })}
              </AppText>
              <SortButton />
            </Row>
          )}
        </View>
      }
      ListEmptyComponent={
        found.loosen && <NoResults query={query} loosen={found.loosen} onClearSearch={onClearSearch} />
      }
      ListFooterComponent={
        <View style={styles.item}>
          {found.timeUnknownCount > 0 && !includeTimeUnknown && (
            <Banner
              tone="neutral"
              icon="help-circle"
              title={t('electives.timeUnknown.title', { count: found.timeUnknownCount })}
              text={t('electives.timeUnknown.text', { term: formatTerm(t, termKey) })}
              action={{ label: t('electives.timeUnknown.show'), onPress: () => setFilter('includeTimeUnknown', true) }}
            />
          )}
        </View>
      }
      initialNumToRender={6}
      // Fewer rows are kept ready while searching, since every keystroke redraws them.
      windowSize={query.q ? 3 : 5}
      updateCellsBatchingPeriod={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      {...pull}
      onEndReached={showMore}
      onEndReachedThreshold={2}
    />
  );
});

const useStyles = themedStyles(({ space }) => ({
  head: { paddingLeft: space.lg, paddingRight: space.sm },
  notice: { marginTop: space.sm, marginRight: space.sm },
  guesses: { marginTop: space.sm, marginBottom: space.md },
  item: { paddingHorizontal: space.lg, paddingTop: space.xxs, paddingBottom: space.md - space.xxs },
}));
