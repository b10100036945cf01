import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Banner } from '@/components/common/Banner';
import { SettingCard } from '@/components/common/SettingCard';
import { useConfirm } from '@/components/common/useConfirm';
import { useAccount } from '@/context/AccountProvider';
import { useLeave } from '@/helpers/useLeave';
import { deleteAccount } from '@/services/account/accountActions';
import { explainError } from '@/services/backend/explainError';
import { AccountForm } from './AccountForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const leave = useLeave();
  const { user, requireSignIn } = useAccount();
  const [wipeDevice, setWipeDevice] = useState(false);
  const [confirm, question] = useConfirm();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      toast.success(t('account.delete.done'));
      if (wipeDevice) router.dismissTo('/');
      else leave();
    },
  });

  async function ask() {
    if (!requireSignIn()) return;
    const isSure = await confirm({
      title: t('account.delete.confirmTitle', { username: user.username }),
      text: t(wipeDevice ? 'account.delete.confirmWipe' : 'account.delete.confirmKeep'),
      action: t('account.delete.confirmAction'),
    });
    if (isSure) deletion.mutate({ wipeDevice });
  }

  return (
    <AccountForm
      title={t('account.delete.title')}
      heading={t('account.delete.heading')}
      text={t('account.delete.text')}
      action={{ label: t('account.delete.action'), tone: 'danger', busy: deletion.isPending, onPress: ask }}
    >
      <SettingCard
        title={t('account.delete.wipe')}
        text={t('account.delete.wipeText')}
        value={wipeDevice}
        onValueChange={setWipeDevice}
        disabled={deletion.isPending}
      />
      {deletion.error && <Banner tone="danger" icon="alert-circle" text={explainError(deletion.error, t)} />}
      {question}
    </AccountForm>
  );
}
