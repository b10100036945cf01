import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SettingCard } from '@/components/common/SettingCard';
import { Column, Row } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { useAccount } from '@/context/AccountProvider';
import { joinFacts } from '@/helpers/format';
import { signOut } from '@/services/account/accountActions';
import { useLapsedUser } from '@/services/account/session';
import { useWaiting } from '@/services/backend/sendQueue';
import { SignInPrompt } from './SignInPrompt';

function SignOutButton({ unsent }) {
  const { t } = useTranslation();
  const [confirm, question] = useConfirm();
  async function ask() {
    const text = unsent > 0 ? t('account.signOut.waiting', { count: unsent }) : t('account.signOut.text');
    const action = t('account.signOut.action');
    if (await confirm({ title: t('account.signOut.title'), text, action, tone: 'primary' })) await signOut();
  }
  return (
    <>
      <Button kind="text" compact label={t('account.signOut.action')} onPress={ask} />
      {question}
    </>
  );
}

/** The account's part of Me. Somebody whose session has ended can sign in again, or sign out to hide their drafts. */
export function AccountCard() {
  const { t } = useTranslation();
  const { ready, user, requireSignIn } = useAccount();
  const lapsed = useLapsedUser();
  const unsent = useWaiting().length;
  if (!ready) return null;
  if (!user && !lapsed) return <SignInPrompt message={t('account.card.why')} />;
  return (
    <Column>
      <Card>
        <Row gap="md">
          <Icon name="person-circle" size="touch" color={user ? 'primary' : 'muted'} />
          <Column gap="xxs" grow>
            <AppText variant="subheading">{(user ?? lapsed).username}</AppText>
            <AppText variant="caption" color="muted">
              {joinFacts(
                t(`account.card.${user?.role ?? 'expired'}`),
                unsent > 0 && t('account.card.waiting', { count: unsent }),
              )}
            </AppText>
          </Column>
          <SignOutButton unsent={unsent} />
        </Row>
        {lapsed && <Button label={t('account.signIn.action')} icon="log-in-outline" onPress={requireSignIn} />}
      </Card>
      <SettingCard
        icon="chatbox-ellipses-outline"
        title={t('reviews.mine.title')}
        onPress={() => router.push('/account/reviews')}
      />
    </Column>
  );
}
