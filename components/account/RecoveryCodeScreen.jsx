import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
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

  async function copy() {
    if (await setStringAsync(code).catch(() => false)) toast.success(t('account.recoveryCode.copied'));
    else toast.error(t('account.recoveryCode.copyFailed'));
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
        <Button kind="soft" compact icon="copy-outline" label={t('account.recoveryCode.copy')} onPress={copy} />
      </Card>
      {question}
    </AccountForm>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { alignItems: 'center', gap: space.lg, paddingVertical: space.xl },
  code: { letterSpacing: space.hair },
}));
