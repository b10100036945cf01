import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { useConfirm } from '@/components/common/useConfirm';
import { explainError } from '@/services/backend/explainError';

/** A button that calls the backend, after asking `question` if there is one, and toasts `done` or the failure. */
export function ActionButton({ run, question: words, done, ...button }) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [confirm, question] = useConfirm();

  async function press() {
    if (words && !(await confirm({ action: button.label, ...words }))) return;
    setBusy(true);
    try {
      await run();
      if (done) toast.success(done);
    } catch (error) {
      toast.error(explainError(error, t));
    }
    setBusy(false);
  }

  return (
    <>
      <Button kind="soft" compact busy={busy} onPress={press} {...button} />
      {question}
    </>
  );
}
