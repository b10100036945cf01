import { recoverySchema } from '@/domain/schemas/account';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { recoverAccount } from '@/services/account/accountActions';
import { CodeField, PasswordField, thenGoTo, thenSubmit, UsernameField } from './credentialFields';
import { NewPasswordForm } from './NewPasswordForm';

export function RecoverScreen() {
  const form = useSchemaForm(recoverySchema, { username: '', recoveryCode: '', newPassword: '' });
  return (
    <NewPasswordForm kind="recover" form={form} call={recoverAccount}>
      {(submit) => (
        <>
          <UsernameField form={form} {...thenGoTo(form, 'recoveryCode')} />
          <CodeField form={form} name="recoveryCode" {...thenGoTo(form, 'newPassword')} />
          <PasswordField form={form} name="newPassword" isNew {...thenSubmit(submit)} />
        </>
      )}
    </NewPasswordForm>
  );
}
