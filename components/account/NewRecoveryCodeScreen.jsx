import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/components/backend/useSubmit';
import { passwordProofSchema } from '@/domain/schemas/account';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { renewRecoveryCode } from '@/services/account/accountActions';
import { AccountForm } from './AccountForm';
import { PasswordField, thenSubmit } from './credentialFields';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

export function NewRecoveryCodeScreen() {
  const { t } = useTranslation();
  const [code, setCode] = useState(null);
  const form = useSchemaForm(passwordProofSchema, { currentPassword: '' });
  const submit = useSubmit(form, (proof) => renewRecoveryCode(proof).then(setCode));
  if (code) return <RecoveryCodeScreen code={code} replacesOld />;
  return (
    <AccountForm
      title={t('account.renew.title')}
      text={t('account.renew.text')}
      form={form}
      action={{ label: t('account.renew.action'), ...submit }}
    >
      <PasswordField form={form} name="currentPassword" {...thenSubmit(submit)} />
    </AccountForm>
  );
}
