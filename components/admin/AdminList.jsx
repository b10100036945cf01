import { FlatList } from 'react-native';
import { OfflineBanner } from '@/components/backend/OfflineBanner';
import { EmptyState } from '@/components/common/EmptyState';
import { Loading } from '@/components/common/Loading';
import { Column } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { AdminReadState } from './AdminReadState';

/** A paged read as cards, under its controls (`children`). `empty` has EmptyState's props. */
export function AdminList({ read, items = read.items, renderItem, empty, children }) {
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id ?? item.code}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={read.loadMore}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="sm">
          {children}
          {items.length > 0 && <OfflineBanner error={read.error} onRetry={read.refetch} />}
        </Column>
      }
      ListEmptyComponent={
        <AdminReadState read={read}>
          <EmptyState {...empty} />
        </AdminReadState>
      }
      ListFooterComponent={read.isFetchingNextPage ? <Loading /> : null}
    />
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  content: { width: '100%', maxWidth: size.column, alignSelf: 'center', gap: space.md, padding: space.lg },
}));
