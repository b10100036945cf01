import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Section } from '@/components/common/Section';
import { Column } from '@/components/common/Stack';
import { space } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { usePullToRefresh } from '@/helpers/usePullToRefresh';
import { refreshReads } from '@/services/backend/queryClient';
import { reviewKeys, useOthersReviews } from '@/services/reviews/reviewReads';
import { AdviceCard } from './AdviceCard';
import { AdviceControls } from './AdviceControls';
import { AdviceEnd } from './AdviceEnd';

/**
 * The scrolling page of an elective: `children` at the top, then other students' reviews, of which only those near the
 * screen are drawn. `children` is a function of `showAdvice(filter)`. `isExplained` says that they hold an Offline banner.
 */
export function AdviceList({ elective, isExplained, onScroll, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef(null);
  const adviceTop = useRef(0);
  const [view, setView] = useState({ sort: 'helpful' });
  const pull = usePullToRefresh(() => refreshReads(reviewKeys.elective(elective.id)));
  const hasReviews = elective.reviewCount > 0;
  const read = useOthersReviews(elective.id, view, { enabled: hasReviews });

  function showAdvice(filter) {
    setView({ sort: view.sort, ...filter });
    list.current.scrollToOffset({ offset: adviceTop.current });
  }

  return (
    <FlatList
      ref={list}
      data={hasReviews ? read.items : []}
      renderItem={({ item }) => (
        <View style={[styles.item, read.isPlaceholderData && styles.outdated]}>
          <AdviceCard review={item} />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="lg">
          <Column gap="lg" onLayout={({ nativeEvent }) => (adviceTop.current = nativeEvent.layout.height + space.lg)}>
            {children(showAdvice)}
          </Column>
          {hasReviews && (
            <Section title={t('reviews.advice.title')}>
              <AdviceControls elective={elective} view={view} onChange={setView} />
            </Section>
          )}
        </Column>
      }
      ListFooterComponent={
        hasReviews ? (
          <AdviceEnd
            read={read}
            isExplained={isExplained}
            onClearFilters={view.teacher || view.term ? () => setView({ sort: view.sort }) : undefined}
          />
        ) : null
      }
      // After a failure the next page waits to be asked for, or each redraw of the end would try again.
      onEndReached={() => read.error || read.loadMore()}
      initialNumToRender={3}
      windowSize={7}
      {...pull}
      onScroll={onScroll}
      // The report sheet is a child of its card, so its first tap would otherwise only close the keyboard.
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ opacity, size }) => ({
  content: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  item: { paddingTop: space.md },
  outdated: { opacity: opacity.disabled },
}));
