import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { explainError } from '@/services/backend/explainError';

/** Stands over a cached copy and says why it could not be refreshed. It draws nothing unless `error` is transient. */
export function OfflineBanner({ error, onRetry, style }) {
  const { t } = useTranslation();
  if (!error?.transient) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('account.offline')}
      text={explainError(error, t)}
      action={onRetry && { label: t('common.retry'), onPress: () => onRetry() }}
      style={style}
    />
  );
}
