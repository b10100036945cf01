import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { space } from '@/constants/tokens';

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} style={{ padding: space.xxl }} />;
}
