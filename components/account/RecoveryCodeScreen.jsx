import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { CopyCodeButton } from '@/components/common/CopyCodeButton';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { themedStyles } from '@/context/theme';
import { goBack } from '@/helpers/goBack';
import { AccountForm } from './AccountForm';

/** The one showing of a recovery code. Leaving by any way but its button asks first. */
export function RecoveryCodeScreen({ code, replacesOld }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question, allowLeaving } = useDiscardGuard(true, 'account.recoveryCode.leave', 'primary');

  function leave() {
    allowLeaving();
    goBack();
  }

  return (
    <AccountForm
      title={t('account.recoveryCode.title')}
      heading={t('account.recoveryCode.heading')}
      text={t('account.recoveryCode.text')}
      action={{ label: t('account.recoveryCode.saved'), onPress: leave }}
    >
      {replacesOld && <Banner text={t('account.recoveryCode.replaced')} />}
      <Card style={styles.card}>
        <AppText variant="subheading" color="primary" centered selectable testID="recovery-code" style={styles.code}>
          {code}
        </AppText>
        <CopyCodeButton code={code} />
      </Card>
      {question}
    </AccountForm>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { alignItems: 'center', gap: space.lg, paddingVertical: space.xl },
  code: { letterSpacing: space.hair },
}));
