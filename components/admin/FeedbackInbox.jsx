import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Row } from '@/components/common/Stack';
import { FEEDBACK_STATUSES } from '@/domain/schemas/feedback';
import { optionsOf } from '@/helpers/format';
import { markFeedback } from '@/services/admin/changes';
import { useAdminList } from '@/services/admin/reads';
import { ActionButton } from './ActionButton';
import { AdminList } from './AdminList';
import { formatInstant } from './words';

function FeedbackCard({ feedback: { id, text, status, createdAt } }) {
  const { t } = useTranslation();
  const other = status === 'new' ? 'read' : 'new';
  return (
    <Card edge={status === 'new' ? 'primary' : undefined}>
      <AppText selectable>{text}</AppText>
      <Row spread wrap>
        <AppText variant="caption" color="muted">
          {formatInstant(t, createdAt)}
        </AppText>
        <ActionButton label={t(`admin.feedback.mark.${other}`)} run={() => markFeedback(id, other)} />
      </Row>
    </Card>
  );
}

export function FeedbackInbox() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('new');
  return (
    <AdminList
      read={useAdminList('feedback', { status })}
      renderItem={(feedback) => <FeedbackCard feedback={feedback} />}
      empty={{
        icon: 'chatbox-ellipses-outline',
        title: t(`admin.feedback.empty.${status}`),
        text: t('admin.feedback.emptyText'),
      }}
    >
      <ChipGroup
        label={t('admin.show')}
        options={optionsOf(t, 'admin.feedback.status', FEEDBACK_STATUSES)}
        value={status}
        onChange={setStatus}
      />
    </AdminList>
  );
}
