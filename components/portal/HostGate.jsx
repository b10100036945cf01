import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';

/** A move to another host was stopped. Only where the campus names no portal may the student allow it. */
export function HostGate({ gate, onTrust, onStay }) {
  const { t } = useTranslation();
  const mayTrust = gate.verdict === 'unconfirmed';
  return (
    <Sheet
      title={t(`portal.gate.${gate.verdict}.title`)}
      onClose={onStay}
      footer={
        <>
          {mayTrust && <Button label={t('portal.gate.trust')} onPress={onTrust} />}
          <Button kind="soft" label={t(mayTrust ? 'portal.gate.stay' : 'common.ok')} onPress={onStay} />
        </>
      }
    >
      <Card flat>
        <AppText variant="subheading" centered>
          {gate.host}
        </AppText>
      </Card>
      <AppText color="muted">{t(`portal.gate.${gate.verdict}.text`)}</AppText>
    </Sheet>
  );
}
