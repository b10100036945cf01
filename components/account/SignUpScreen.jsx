import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/components/backend/useSubmit';
import { Button } from '@/components/common/Button';
import { signUpSchema } from '@/domain/schemas/account';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { signUp } from '@/services/account/accountActions';
import { AccountForm } from './AccountForm';
import { CodeField, NotPortalNotice, PasswordField, thenGoTo, thenSubmit, UsernameField } from './credentialFields';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

export function SignUpScreen() {
  const { t } = useTranslation();
  const [recoveryCode, setRecoveryCode] = useState(null);
  const form = useSchemaForm(signUpSchema, { inviteCode: '', username: '', password: '' });
  const submit = useSubmit(form, (account) => signUp(account).then(setRecoveryCode));
  if (recoveryCode) return <RecoveryCodeScreen code={recoveryCode} />;
  return (
    <AccountForm
      title={t('account.signUp.title')}
      heading={t('account.signUp.heading')}
      text={t('account.signUp.text')}
      form={form}
      action={{ label: t('account.signUp.action'), ...submit }}
      links={
        <Button
          kind="text"
          compact
          label={t('account.signIn.instead')}
          onPress={() => router.replace('/account/sign-in')}
        />
      }
    >
      <NotPortalNotice />
      <CodeField form={form} name="inviteCode" hint={t('account.signUp.inviteHint')} {...thenGoTo(form, 'username')} />
      <UsernameField form={form} hint={t('account.signUp.usernameHint')} {...thenGoTo(form, 'password')} />
      <PasswordField form={form} name="password" isNew {...thenSubmit(submit)} />
    </AccountForm>
  );
}
