import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useAccount } from '@/context/AccountProvider';

/** Stands in for something that needs an account. */
export function SignInPrompt({ message }) {
  const { t } = useTranslation();
  const { requireSignIn } = useAccount();
  return (
    <Card flat>
      <AppText color="muted">{message}</AppText>
      <Button label={t('account.signIn.action')} icon="log-in-outline" onPress={requireSignIn} />
    </Card>
  );
}
