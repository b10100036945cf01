import { useTranslation } from 'react-i18next';
import { themedStyles } from '@/context/theme';
import { saveAllStores } from '@/services/storage/createStore';
import { reportStorage, useStorageHealth } from '@/services/storage/storageHealth';
import { Banner } from './Banner';

/** Stays in every header while the device's storage is in trouble. */
export function StorageNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [name, trouble] = Object.entries(useStorageHealth())[0] ?? [];
  if (!trouble) return null;
  const actions = {
    unsaved: { label: t('common.retry'), onPress: saveAllStores },
    setAside: { label: t('common.ok'), onPress: () => reportStorage(name, undefined) },
  };
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t(`common.storage.${trouble}.title`)}
      text={t(`common.storage.${trouble}.text`)}
      action={actions[trouble]}
      style={styles.notice}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({ notice: { margin: space.sm, marginTop: 0 } }));
