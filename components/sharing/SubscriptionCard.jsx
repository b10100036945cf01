import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { unsubscribe } from '@/services/sharing/syncSharing';
import { SemesterSummary } from './SemesterSummary';

export function SubscriptionCard({ code, semester, ended }) {
  const { t } = useTranslation();
  const [confirm, question] = useConfirm();

  async function leave() {
    const text = t(ended ? 'sharing.subscribe.leaveEndedText' : 'sharing.subscribe.leaveText', { code });
    const title = t('sharing.subscribe.leaveTitle', { name: semester.name });
    if (await confirm({ title, text, action: t('sharing.subscribe.leave') })) unsubscribe(code);
  }

  return (
    <Card edge="shared">
      {ended && <Badge tone="warning" icon="unlink-outline" label={t('sharing.ended')} />}
      <SemesterSummary semester={semester} />
      <Row spread>
        <AppText variant="label" color="shared" selectable>
          {code}
        </AppText>
        <Button kind="text" tone="danger" compact label={t('sharing.subscribe.leave')} onPress={leave} />
      </Row>
      {question}
    </Card>
  );
}
