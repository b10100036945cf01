import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { useConfirm } from '@/components/common/useConfirm';
import { explainError } from '@/services/backend/explainError';

/** A button that calls the backend, after asking `question` if there is one, and toasts `done` or the failure. */
export function ActionButton({ run, question: words, done, ...button }) {
  const { t } = useTranslation();
  const [confirm, question] = useConfirm();
  const call = useMutation({
    // Not `onSuccess`: by then the button may have become its opposite, with another `done`.
    mutationFn: () => run().then(() => done && toast.success(done)),
    onError: (error) => toast.error(explainError(error, t)),
  });

  async function press() {
    if (!words || (await confirm({ action: button.label, ...words }))) call.mutate();
  }

  return (
    <>
      <Button kind="soft" compact busy={call.isPending} onPress={press} {...button} />
      {question}
    </>
  );
}
