import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { bytesIn, MAX_FILE_MEGABYTES } from '@/domain/catalogue/limits';
import { pickFile } from '@/services/files/pickFile';
import { newId } from '@/services/newId';
import { AdminGate } from '../AdminGate';
import { FileImport } from './FileImport';

export function ImportScreen() {
  const { t } = useTranslation();
  const [file, setFile] = useState(null);

  async function choose() {
    try {
      const picked = await pickFile(bytesIn(MAX_FILE_MEGABYTES));
      if (picked?.bytes) setFile({ id: newId(), ...picked });
      else if (picked) toast.error(t('admin.import.tooLarge', { megabytes: MAX_FILE_MEGABYTES }));
    } catch {
      toast.error(t('admin.unreadableFile'));
    }
  }

  return (
    <AdminGate>
      {file ? (
        <FileImport key={file.id} file={file} onChooseAnother={choose} />
      ) : (
        <Screen title={t('admin.import.title')}>
          <EmptyState
            icon="cloud-upload-outline"
            title={t('admin.import.start')}
            text={t('admin.import.startText', { megabytes: MAX_FILE_MEGABYTES })}
            action={{ kind: 'filled', label: t('admin.import.choose'), onPress: choose }}
          />
        </Screen>
      )}
    </AdminGate>
  );
}
