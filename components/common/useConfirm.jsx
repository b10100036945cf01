import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Gives `[confirm, question]`. Render `question`, inside the open Sheet if there is one (iOS stacks only nested
 * modals). `confirm({ title, text, action, cancel?, tone? })` resolves to the user's answer.
 */
export function useConfirm() {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(null);
  const confirm = (words) => new Promise((resolve) => setAsked({ ...words, resolve }));

  function answer(yes) {
    setAsked(null);
    asked.resolve(yes);
  }

  const question = asked && (
    <Sheet
      title={asked.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={asked.action} tone={asked.tone ?? 'danger'} onPress={() => answer(true)} />
          <Button label={asked.cancel ?? t('common.cancel')} kind="text" tone="neutral" onPress={() => answer(false)} />
        </>
      }
    >
      <AppText color="muted">{asked.text}</AppText>
    </Sheet>
  );
  return [confirm, question];
}
