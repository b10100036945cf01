import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import { formatCredit } from '@/components/electives/labels';
import { SearchBox } from '@/components/electives/SearchBox';
import { joinFacts } from '@/helpers/format';
import { useAdminList } from '@/services/admin/reads';
import { AdminList } from '../AdminList';

function ElectiveCard({ elective }) {
  const { t } = useTranslation();
  const offerings = t('admin.offeringCount', { count: elective.offerings.length });
  const reviews = t('electives.reviewCount', { count: elective.reviewCount });
  return (
    <Card onPress={() => router.push(`/admin/elective?id=${elective.id}`)}>
      <Row align="flex-start">
        <AppText variant="subheading" grow>
          {elective.name}
        </AppText>
        {elective.archived && <Badge label={t('admin.fields.archived')} />}
      </Row>
      <AppText variant="caption" color="muted">
        {joinFacts(elective.code, elective.department, formatCredit(t, elective))}
        {`\n${joinFacts(offerings, reviews)}`}
      </AppText>
    </Card>
  );
}

export function ElectiveList() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [onlyArchived, setOnlyArchived] = useState(false);
  const read = useAdminList('electives', { q: q.trim(), archived: onlyArchived || undefined });
  const why = q || onlyArchived ? 'noMatch' : 'empty';
  return (
    <AdminList
      read={read}
      renderItem={(elective) => <ElectiveCard elective={elective} />}
      empty={{ icon: 'library-outline', title: t(`admin.catalogue.${why}`), text: t(`admin.catalogue.${why}Text`) }}
    >
      <Row wrap>
        <Button
          compact
          icon="cloud-upload-outline"
          label={t('admin.import.title')}
          onPress={() => router.push('/admin/import')}
        />
        <Button
          kind="soft"
          compact
          icon="add"
          label={t('admin.catalogue.add')}
          onPress={() => router.push('/admin/elective')}
        />
      </Row>
      <Row>
        <SearchBox label={t('electives.search')} value={q} onChange={setQ} />
      </Row>
      <Row spread>
        <AppText variant="label" color="muted" role="status">
          {read.total === undefined ? '' : t('electives.courseCount', { count: read.total })}
        </AppText>
        <Chip
          label={t('admin.catalogue.onlyArchived')}
          selected={onlyArchived}
          onPress={() => setOnlyArchived(!onlyArchived)}
        />
      </Row>
    </AdminList>
  );
}
