import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconLine } from '@/components/common/IconLine';
import { SettingCard } from '@/components/common/SettingCard';
import { TextField } from '@/components/common/TextField';
import { MAX_PAGE_BYTES, PageRefused } from '@/portal/limits';
import { readPages } from '@/portal/readPages';
import { readSavedFile } from '@/portal/readSavedFile';
import { pickFiles } from '@/services/files/pickFile';

async function readPickedFiles() {
  const files = await pickFiles(MAX_PAGE_BYTES);
  if (files.includes(null)) throw new PageRefused('tooLarge');
  return files.length > 0 && readSavedFile(...files);
}

export function SavedPage({ pasted, onPaste, onRead, onFail }) {
  const { t } = useTranslation();
  const [isBlank, setBlank] = useState(false);

  const attempt = (read) =>
    read().then(
      (result) => result && onRead(result),
      (error) => onFail(error instanceof PageRefused ? error.code : 'unreadable'),
    );

  function readPasted() {
    if (!pasted.trim()) return setBlank(true);
    attempt(async () => readPages([pasted]));
  }

  return (
    <>
      <SettingCard icon="document-text-outline" title={t('import.file.title')}>
        <AppText color="muted">{t('import.file.text')}</AppText>
        <Button icon="folder-open-outline" label={t('import.file.choose')} onPress={() => attempt(readPickedFiles)} />
      </SettingCard>
      <SettingCard icon="clipboard-outline" title={t('import.paste.title')}>
        <TextField
          label={t('import.paste.label')}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          numberOfLines={5}
          value={pasted}
          onChange={onPaste}
          error={isBlank && !pasted.trim() && t('import.paste.blank')}
        />
        <Button kind="soft" label={t('import.paste.read')} onPress={readPasted} />
      </SettingCard>
      <IconLine icon="lock-closed-outline" text={t('import.privacy')} />
    </>
  );
}
