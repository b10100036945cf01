import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { EmptyState } from '@/components/common/EmptyState';
import { Loading } from '@/components/common/Loading';
import { Screen } from '@/components/common/Screen';
import { useAccount } from '@/context/AccountProvider';

/** Shows its screen to administrators only. The screen outlasts an expired session, so nothing typed is lost. */
export function AdminGate({ children }) {
  const { t } = useTranslation();
  const { ready, user, isAdmin } = useAccount();
  const [wasAdmitted, setAdmitted] = useState(false);
  if (isAdmin && !wasAdmitted) setAdmitted(true);
  if (isAdmin || (wasAdmitted && !user)) return children;
  return (
    <Screen title={t('admin.title')}>
      {!ready && <Loading />}
      {ready && !user && <SignInPrompt message={t('admin.gate.signIn')} />}
      {user && <EmptyState icon="lock-closed-outline" title={t('admin.gate.title')} text={t('admin.gate.text')} />}
    </Screen>
  );
}
