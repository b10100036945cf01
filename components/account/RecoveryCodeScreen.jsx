import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { CopyCodeButton } from '@/components/common/CopyCodeButton';
import { useConfirm } from '@/components/common/useConfirm';
import { themedStyles } from '@/context/theme';
import { goBack } from '@/helpers/goBack';
import { AccountForm } from './AccountForm';

/** The one showing of a recovery code. Leaving by any way but its button asks first. */
export function RecoveryCodeScreen({ code, replacesOld }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [confirm, question] = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(true, async ({ data }) => {
    const words = t('account.recoveryCode.leave', { returnObjects: true });
    if (isSaved.current || (await confirm({ ...words, tone: 'primary' }))) navigation.dispatch(data.action);
  });

  function leave() {
    isSaved.current = true;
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
        <AppText variant="heading" color="primary" centered selectable testID="recovery-code" style={styles.code}>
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
