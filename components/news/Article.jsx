import { useTranslation } from 'react-i18next';
import { ReadState } from '@/components/backend/ReadState';
import { AppText } from '@/components/common/AppText';
import { Body } from '@/components/common/Body';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Stack';
import { useArticle } from '@/services/news/newsReads';
import { Byline, CategoryBadge } from './ArticleFacts';
import { ArticleImage } from './ArticleImage';

function ArticleContent({ article }) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="sm">
        <CategoryBadge category={article.category} />
        <AppText variant="title" role="heading" aria-level={2} selectable>
          {article.title}
        </AppText>
        <Byline article={article} />
      </Column>
      <AppText selectable>{article.body}</AppText>
      {article.imageKeys.map((imageKey, index) => (
        <ArticleImage key={imageKey} imageKey={imageKey} label={t('news.image', { number: index + 1 })} />
      ))}
    </>
  );
}

export function Article({ id }) {
  const { t } = useTranslation();
  const read = useArticle(id);
  return (
    <Body>
      {read.isGone ? (
        <EmptyState icon="newspaper-outline" title={t('news.gone.title')} text={t('news.gone.text')} />
      ) : (
        <ReadState read={read}>{(article) => <ArticleContent article={article} />}</ReadState>
      )}
    </Body>
  );
}
