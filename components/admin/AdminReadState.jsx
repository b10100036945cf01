import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { ReadState } from '@/components/backend/ReadState';
import { useAccount } from '@/context/AccountProvider';

/** Why a read has nothing to show: it is loading, it failed, the session has ended, or else `children`. */
export function AdminReadState({ read, children = null }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  return user ? <ReadState read={read}>{() => children}</ReadState> : <SignInPrompt message={t('admin.gate.signIn')} />;
}
