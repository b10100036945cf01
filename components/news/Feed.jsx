import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { OfflineBanner } from '@/components/backend/OfflineBanner';
import { ReadFailure } from '@/components/backend/ReadState';
import { EmptyState } from '@/components/common/EmptyState';
import { Loading } from '@/components/common/Loading';
import { themedStyles } from '@/context/theme';
import { usePullToRefresh } from '@/helpers/usePullToRefresh';
import { ArticleCard } from './ArticleCard';

function NoArticles({ feed }) {
  const { t } = useTranslation();
  if (feed.data)
    return <EmptyState icon="newspaper-outline" title={t('news.empty.title')} text={t('news.empty.text')} />;
  return feed.error ? <ReadFailure error={feed.error} onRetry={feed.refetch} /> : <Loading />;
}

/** The articles of `feed`, which is useFeed's answer. */
export function Feed({ feed, header, selectedId, onOpen }) {
  const styles = useStyles();
  const pull = usePullToRefresh(feed.refetch);

  return (
    <>
      {(feed.data || feed.items.length > 0) && (
        <OfflineBanner error={feed.error} onRetry={feed.refetch} style={styles.banner} />
      )}
      <FlatList
        data={feed.items}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ArticleCard article={item} selected={item.id === selectedId} onOpen={onOpen} />
          </View>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.item}
        ListEmptyComponent={<NoArticles feed={feed} />}
        ListFooterComponent={feed.isFetchingNextPage ? <Loading /> : null}
        contentContainerStyle={styles.list}
        initialNumToRender={6}
        {...pull}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={0.5}
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  banner: { marginHorizontal: space.lg, marginTop: space.md },
  list: { paddingVertical: space.md },
  item: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
}));
