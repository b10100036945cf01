import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { Article } from '@/components/news/Article';

export default function ArticleRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('common.tabs.news')} scroll={false}>
      <Article id={id} />
    </Screen>
  );
}
