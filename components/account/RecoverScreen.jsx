import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/components/backend/useSubmit';
import { Button } from '@/components/common/Button';
import { recoverySchema } from '@/domain/schemas/account';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { recoverAccount } from '@/services/account/accountActions';
import { AccountForm } from './AccountForm';
import { CodeField, PasswordField, thenGoTo, thenSubmit, UsernameField } from './credentialFields';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

export function RecoverScreen() {
  const { t } = useTranslation();
  const [nextCode, setNextCode] = useState(null);
  const form = useSchemaForm(recoverySchema, { username: '', recoveryCode: '', newPassword: '' });
  const submit = useSubmit(form, (proof) => recoverAccount(proof).then(setNextCode));
  if (nextCode) return <RecoveryCodeScreen code={nextCode} replacesOld />;
  return (
    <AccountForm
      title={t('account.recover.title')}
      heading={t('account.recover.heading')}
      text={t('account.recover.text')}
      form={form}
      action={{ label: t('account.recover.action'), ...submit }}
      links={
        <Button
          kind="text"
          compact
          label={t('account.signIn.instead')}
          onPress={() => router.replace('/account/sign-in')}
        />
      }
    >
      <UsernameField form={form} {...thenGoTo(form, 'recoveryCode')} />
      <CodeField form={form} name="recoveryCode" {...thenGoTo(form, 'newPassword')} />
      <PasswordField form={form} name="newPassword" isNew {...thenSubmit(submit)} />
    </AccountForm>
  );
}
