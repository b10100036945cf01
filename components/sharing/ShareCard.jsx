import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CopyCodeButton } from '@/components/common/CopyCodeButton';
import { Row } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { themedStyles } from '@/context/theme';
import { deactivateShare, shareSemester } from '@/services/sharing/shares';
import { SemesterSummary } from './SemesterSummary';
import { useAction } from './useAction';

/** A semester with its code or the offer of one, or a code whose semester is not on this device. */
export function ShareCard({ semester, code }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [confirm, question] = useConfirm();
  const { run, busy, failure } = useAction();

  async function deactivate() {
    const words = { title: t('sharing.share.deactivateTitle'), text: t('sharing.share.deactivateText') };
    if (await confirm({ ...words, action: t('sharing.share.deactivate') })) run(() => deactivateShare(code));
  }

  return (
    <Card edge={code ? 'shared' : undefined}>
      {semester ? (
        <SemesterSummary semester={semester} />
      ) : (
        <AppText color="muted">{t('sharing.share.elsewhere')}</AppText>
      )}
      {code ? (
        <>
          <AppText variant="title" color="shared" centered selectable testID="share-code" style={styles.code}>
            {code}
          </AppText>
          <Row spread wrap>
            <CopyCodeButton code={code} />
            <Button
              kind="text"
              tone="danger"
              compact
              busy={busy}
              label={t('sharing.share.deactivate')}
              onPress={deactivate}
            />
          </Row>
        </>
      ) : (
        <Button
          compact
          icon="share-social-outline"
          busy={busy}
          label={t('sharing.share.generate')}
          onPress={() => run(() => shareSemester(semester))}
        />
      )}
      {failure && <Banner tone="danger" icon="alert-circle" text={failure} />}
      {question}
    </Card>
  );
}

const useStyles = themedStyles(({ radius, space, tones }) => ({
  code: { letterSpacing: space.xs, padding: space.md, borderRadius: radius.md, backgroundColor: tones.shared.soft },
}));
