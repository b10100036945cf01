import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.text')}
        action={{ label: t('common.notFound.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
