import { useTranslation } from 'react-i18next';
import { signUpSchema } from '@/domain/schemas/account';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { signUp } from '@/services/account/accountActions';
import { CodeField, NotPortalNotice, PasswordField, thenGoTo, thenSubmit, UsernameField } from './credentialFields';
import { NewPasswordForm } from './NewPasswordForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(signUpSchema, { inviteCode: '', username: '', password: '' });
  return (
    <NewPasswordForm kind="signUp" form={form} call={signUp}>
      {(submit) => (
        <>
          <NotPortalNotice />
          <CodeField
            form={form}
            name="inviteCode"
            hint={t('account.signUp.inviteHint')}
            {...thenGoTo(form, 'username')}
          />
          <UsernameField form={form} hint={t('account.signUp.usernameHint')} {...thenGoTo(form, 'password')} />
          <PasswordField form={form} name="password" isNew {...thenSubmit(submit)} />
        </>
      )}
    </NewPasswordForm>
  );
}
