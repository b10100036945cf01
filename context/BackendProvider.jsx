import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { explainError } from '@/services/backend/explainError';
import { keepInStep } from '@/services/backend/keepInStep';
import { forgetOtherAccounts, queryClient } from '@/services/backend/queryClient';
import { readCacheOptions } from '@/services/backend/readCache';
import { onLateOutcome } from '@/services/backend/sendQueue';
import { AccountProvider } from './AccountProvider';

/** Cached reads, the account and the send queue. It never holds back the first screen. */
export function BackendProvider({ children }) {
  const { t } = useTranslation();
  useEffect(keepInStep, []);
  useEffect(
    () =>
      onLateOutcome(({ title, error }) => {
        if (!error) return toast.success(t('account.queue.sent', { title }));
        const description = t('account.queue.keptAsDraft', { reason: explainError(error, t) });
        toast.error(t('account.queue.refused', { title }), { description, duration: Infinity, closeButton: true });
      }),
    [t],
  );
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={readCacheOptions} onSuccess={forgetOtherAccounts}>
      <AccountProvider>{children}</AccountProvider>
    </PersistQueryClientProvider>
  );
}
