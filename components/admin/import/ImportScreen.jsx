import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { checkFileSize } from '@/domain/catalogue/ImportRefused';
import { MAX_FILE_MEGABYTES } from '@/domain/catalogue/limits';
import { pickFile } from '@/services/files/pickFile';
import { newId } from '@/services/newId';
import { AdminGate } from '../AdminGate';
import { describeRefusal } from './describeRefusal';
import { FileImport } from './FileImport';

export function ImportScreen() {
  const { t } = useTranslation();
  const [file, setFile] = useState(null);

  async function choose() {
    try {
      const picked = await pickFile();
      if (!picked) return;
      checkFileSize(picked.size);
      setFile({ id: newId(), name: picked.name, bytes: await picked.read() });
    } catch (error) {
      toast.error(error.sentence ? describeRefusal(t, error) : t('admin.unreadableFile'));
    }
  }

  return (
    <AdminGate holdsWork>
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
