import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CopyCodeButton } from '@/components/common/CopyCodeButton';
import { IconLine } from '@/components/common/IconLine';
import { Row } from '@/components/common/Stack';
import { revokeInvite } from '@/services/admin/changes';
import { useAdminList } from '@/services/admin/reads';
import { ActionButton } from '../ActionButton';
import { AdminList } from '../AdminList';
import { formatInstant } from '../words';
import { InviteSheet } from './InviteSheet';

function InviteCard({ invite: { code, uses, maxUses, expiresAt } }) {
  const { t } = useTranslation();
  const ended = (uses >= maxUses && 'usedUp') || (Date.parse(expiresAt) <= Date.now() && 'expired');

  return (
    <Card edge={ended ? undefined : 'success'} role="group" aria-label={code}>
      <Row spread wrap>
        <AppText variant="heading" selectable>
          {code}
        </AppText>
        {ended && <Badge label={t(`admin.invites.${ended}`)} />}
      </Row>
      <IconLine icon="people-outline" text={t('admin.invites.uses', { uses, maxUses })} />
      <IconLine icon="calendar-outline" text={t('admin.invites.until', { date: formatInstant(t, expiresAt) })} />
      <Row wrap>
        {!ended && <CopyCodeButton code={code} />}
        <ActionButton
          kind="text"
          tone="danger"
          label={t(ended ? 'common.delete' : 'admin.invites.revoke')}
          question={
            ended ? null : { title: t('admin.invites.revokeTitle', { code }), text: t('admin.invites.revokeText') }
          }
          run={() => revokeInvite(code)}
        />
      </Row>
    </Card>
  );
}

export function InviteList() {
  const { t } = useTranslation();
  const [isIssuing, setIssuing] = useState(false);
  return (
    <>
      <AdminList
        read={useAdminList('invites')}
        renderItem={(invite) => <InviteCard invite={invite} />}
        empty={{ icon: 'key-outline', title: t('admin.invites.empty'), text: t('admin.invites.emptyText') }}
      >
        <Row>
          <Button compact icon="add" label={t('admin.invites.add')} onPress={() => setIssuing(true)} />
        </Row>
      </AdminList>
      {isIssuing && <InviteSheet onClose={() => setIssuing(false)} />}
    </>
  );
}
