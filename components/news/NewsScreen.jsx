import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { SplitView } from '@/components/common/SplitView';
import { TabScreen } from '@/components/common/TabScreen';
import { themedStyles } from '@/context/theme';
import { NEWS_CATEGORIES } from '@/domain/schemas/news';
import { optionsOf } from '@/helpers/format';
import { afterFrame } from '@/helpers/afterFrame';
import { useIsWide } from '@/helpers/useIsWide';
import { articleLink } from '@/services/news/links';
import { useFeed } from '@/services/news/newsReads';
import { Article } from './Article';
import { Feed } from './Feed';
import { LectureAlertsCard } from './LectureAlertsCard';

const ALL = 'all';

const openArticle = (id) => router.push(articleLink(id));

export function NewsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const [category, setCategory] = useState(ALL);
  const [selectedId, select] = useState();
  const feed = useFeed(category === ALL ? undefined : category);
  const { refetch } = feed;

  // A tab stays mounted, so coming back to it would otherwise show old news.
  useFocusEffect(useCallback(() => afterFrame(() => refetch({ cancelRefetch: false })), [refetch]));

  return (
    <TabScreen
      title={t('common.tabs.news')}
      shared
      actions={
        <>
          <IconButton icon="refresh" label={t('news.refresh')} onPress={() => refetch()} />
          <IconButton
            icon="notifications-outline"
            label={t('me.notifications.title')}
            onPress={() => router.push('/notifications')}
          />
        </>
      }
      below={
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.categories}>
          <ChipGroup
            label={t('news.category')}
            options={optionsOf(t, 'news.categories', [ALL, ...NEWS_CATEGORIES])}
            value={category}
            onChange={setCategory}
          />
        </ScrollView>
      }
    >
      <SplitView
        list={
          <Feed
            key={category}
            feed={feed}
            header={category === 'lecture' ? <LectureAlertsCard /> : null}
            selectedId={isWide ? selectedId : undefined}
            onOpen={isWide ? select : openArticle}
          />
        }
        detail={selectedId && <Article key={selectedId} id={selectedId} />}
        prompt={<EmptyState icon="reader-outline" title={t('news.choose')} />}
      />
    </TabScreen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  categories: { paddingHorizontal: space.lg, paddingBottom: space.xs },
}));
