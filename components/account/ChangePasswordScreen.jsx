import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useSubmit } from '@/components/backend/useSubmit';
import { passwordChangeSchema } from '@/domain/schemas/account';
import { useLeave } from '@/helpers/useLeave';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { changePassword } from '@/services/account/accountActions';
import { AccountForm } from './AccountForm';
import { PasswordField, thenGoTo, thenSubmit } from './credentialFields';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const leave = useLeave();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const submit = useSubmit(form, async (passwords) => {
    await changePassword(passwords);
    toast.success(t('account.password.done'));
    leave();
  });
  return (
    <AccountForm
      title={t('account.password.title')}
      text={t('account.password.text')}
      form={form}
      action={{ label: t('account.password.action'), ...submit }}
    >
      <PasswordField form={form} name="currentPassword" {...thenGoTo(form, 'newPassword')} />
      <PasswordField form={form} name="newPassword" isNew {...thenSubmit(submit)} />
    </AccountForm>
  );
}
