import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { themedStyles } from '@/context/theme';

export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="bug-outline"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
