import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export const MeButton = memo(function MeButton() {
  const { t } = useTranslation();
  return <IconButton icon="person-circle-outline" label={t('common.me')} onPress={() => router.push('/me')} />;
});
