import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Row } from '@/components/common/Stack';
import { ARTICLE_STATUSES } from '@/domain/schemas/news';
import { joinFacts, optionsOf } from '@/helpers/format';
import { publishArticle, unpublishArticle } from '@/services/admin/changes';
import { useAdminList } from '@/services/admin/reads';
import { ActionButton } from '../ActionButton';
import { AdminList } from '../AdminList';
import { formatInstant } from '../words';

const TONES = { draft: 'warning', published: 'success', withdrawn: 'neutral' };

function ArticleCard({ article: { id, title, status, category, source, publishedAt, createdAt } }) {
  const { t } = useTranslation();
  return (
    <Card edge={TONES[status]} role="group" aria-label={title}>
      <Row align="flex-start">
        <AppText variant="subheading" grow>
          {title}
        </AppText>
        <Badge tone={TONES[status]} label={t(`admin.news.status.${status}`)} />
      </Row>
      <AppText variant="caption" color="muted">
        {joinFacts(t(`news.categories.${category}`), source, formatInstant(t, publishedAt ?? createdAt))}
      </AppText>
      <Row wrap>
        <Button kind="soft" compact label={t('common.edit')} onPress={() => router.push(`/admin/article?id=${id}`)} />
        {status === 'published' ? (
          <ActionButton
            kind="text"
            label={t('admin.news.unpublish')}
            run={() => unpublishArticle(id)}
            done={t('admin.news.unpublished')}
          />
        ) : (
          <ActionButton
            kind="text"
            label={t('admin.publish')}
            run={() => publishArticle(id)}
            done={t('admin.news.published')}
          />
        )}
      </Row>
    </Card>
  );
}

export function ArticleList() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('all');
  return (
    <AdminList
      read={useAdminList('news', status === 'all' ? {} : { status })}
      renderItem={(article) => <ArticleCard article={article} />}
      empty={{ icon: 'newspaper-outline', title: t('admin.news.empty'), text: t('admin.news.emptyText') }}
    >
      <Row>
        <Button compact icon="add" label={t('admin.news.add')} onPress={() => router.push('/admin/article')} />
      </Row>
      <ChipGroup
        label={t('admin.show')}
        options={optionsOf(t, 'admin.news.status', ['all', ...ARTICLE_STATUSES])}
        value={status}
        onChange={setStatus}
      />
    </AdminList>
  );
}
