import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SettingCard } from '@/components/common/SettingCard';
import { useAccount } from '@/context/AccountProvider';
import { SignInPrompt } from './SignInPrompt';

/** The account's part of Me. */
export function AccountCard() {
  const { t } = useTranslation();
  const { ready, user } = useAccount();
  if (!ready) return null;
  if (!user) return <SignInPrompt message={t('account.card.why')} />;
  return <SettingCard icon="person-circle-outline" title={user.username} onPress={() => router.push('/account')} />;
}
