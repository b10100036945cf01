import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from './Button';

export function CopyCodeButton({ code }) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(code).catch(() => false)) toast.success(t('common.code.copied'));
    else toast.error(t('common.code.notCopied'));
  }
  return <Button kind="soft" compact icon="copy-outline" label={t('common.code.copy')} onPress={copy} />;
}
