import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Body } from '@/components/common/Body';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { readTypedAddress } from '@/portal/webview/hosts';

/** Asked once, where the campus names no portal. */
export function AddressPrompt({ address = '', onOpen }) {
  const { t } = useTranslation();
  const [text, setText] = useState(address);
  const [problem, setProblem] = useState(null);

  function open() {
    const { url, problem: found } = readTypedAddress(text);
    if (url) onOpen(url);
    else setProblem(found);
  }

  return (
    <Body>
      <Column gap="xs">
        <AppText variant="heading">{t('portal.address.title')}</AppText>
        <AppText color="muted">{t('portal.address.text')}</AppText>
      </Column>
      <TextField
        label={t('portal.address.label')}
        placeholder="jwxt.example.edu.cn"
        value={text}
        error={problem && t(`portal.address.${problem}`)}
        onChange={(next) => {
          setText(next);
          setProblem(null);
        }}
        onSubmitEditing={open}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={2000}
      />
      <Button label={t('portal.address.open')} onPress={open} />
      <Banner tone="neutral" icon="shield-checkmark" text={t('portal.phase.signIn.text')} />
    </Body>
  );
}
