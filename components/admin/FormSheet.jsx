import { FormRefusal } from '@/components/backend/FormRefusal';
import { useSubmit } from '@/components/backend/useSubmit';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useDiscardQuestion } from '@/components/common/useDiscardGuard';

/** A short form in a sheet, which closes once `onSubmit` succeeds and asks before it drops a change. */
export function FormSheet({ title, action, form, onSubmit, onClose, children }) {
  const { mayDiscard, question } = useDiscardQuestion(form.formState.isDirty);
  const submit = useSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={
        <>
          <FormRefusal form={form} />
          <Button label={action} {...submit} />
        </>
      }
    >
      {children}
      {question}
    </Sheet>
  );
}
