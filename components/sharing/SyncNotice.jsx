import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/backend/OfflineBanner';
import { Banner } from '@/components/common/Banner';
import { explainError } from '@/services/backend/explainError';
import { useSyncError } from '@/services/sharing/sharingStore';
import { syncSharing } from '@/services/sharing/syncSharing';

/** Syncs when its screen opens, and says so if the codes and copies shown may be out of date. */
export function SyncNotice() {
  const { t } = useTranslation();
  const error = useSyncError();
  useEffect(() => void syncSharing(), []);
  if (!error || error.transient) return <OfflineBanner error={error} onRetry={syncSharing} />;
  const retry = { label: t('common.retry'), onPress: syncSharing };
  return <Banner title={t('sharing.notUpdated')} text={explainError(error, t)} action={retry} />;
}
