import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Loading } from '@/components/common/Loading';
import { explainError } from '@/services/backend/explainError';
import { OfflineBanner } from './OfflineBanner';

/** A read that has nothing to show: its cause, and a way to try again. */
export function ReadFailure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.transient ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(error.transient ? 'account.offline' : 'account.notLoaded')}
      text={explainError(error, t)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

/** Calls `children` with a read's data, fresh or cached. A refusal hides the cached copy, which it has outdated. */
export function ReadState({ read, children }) {
  const { data, error, refetch } = read;
  if (error && (data === undefined || !error.transient)) return <ReadFailure error={error} onRetry={refetch} />;
  if (data === undefined) return <Loading />;
  return (
    <>
      <OfflineBanner error={error} onRetry={refetch} />
      {children(data)}
    </>
  );
}
