import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/components/backend/useSubmit';
import { Button } from '@/components/common/Button';
import { AccountForm } from './AccountForm';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

/**
 * Sign-up or recovery, as `kind` says: a form whose `call` signs in and gives a recovery code, which is shown next.
 * `children` is a function of the button's props.
 */
export function NewPasswordForm({ kind, form, call, children }) {
  const { t } = useTranslation();
  const [code, setCode] = useState(null);
  const submit = useSubmit(form, (values) => call(values).then(setCode));
  if (code) return <RecoveryCodeScreen code={code} replacesOld={kind === 'recover'} />;
  return (
    <AccountForm
      title={t(`account.${kind}.title`)}
      heading={t(`account.${kind}.heading`)}
      text={t(`account.${kind}.text`)}
      form={form}
      action={{ label: t(`account.${kind}.action`), ...submit }}
      links={
        <Button
          kind="text"
          compact
          label={t('account.signIn.instead')}
          onPress={() => router.replace('/account/sign-in')}
        />
      }
    >
      {children(submit)}
    </AccountForm>
  );
}
