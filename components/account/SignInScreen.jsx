import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/components/backend/useSubmit';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { signInSchema } from '@/domain/schemas/account';
import { useLeave } from '@/helpers/useLeave';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { signIn } from '@/services/account/accountActions';
import { useLapsedUser } from '@/services/account/session';
import { useWaiting } from '@/services/backend/sendQueue';
import { AccountForm } from './AccountForm';
import { NotPortalNotice, PasswordField, thenGoTo, thenSubmit, UsernameField } from './credentialFields';

// Sign-in, sign-up and recovery replace one another, so that going back always returns to where the user was.
export function SignInScreen() {
  const { t } = useTranslation();
  const leave = useLeave();
  const lapsed = useLapsedUser();
  const waiting = useWaiting();
  const form = useSchemaForm(signInSchema, { username: lapsed?.username ?? '', password: '' });
  const submit = useSubmit(form, (credentials) => signIn(credentials).then(leave));
  const links = (
    <Column gap="xs">
      <Button kind="outlined" label={t('account.signIn.create')} onPress={() => router.replace('/account/sign-up')} />
      <Button
        kind="text"
        compact
        label={t('account.signIn.forgot')}
        onPress={() => router.replace('/account/recover')}
      />
    </Column>
  );
  return (
    <AccountForm
      title={t('account.signIn.title')}
      heading={t('account.signIn.heading')}
      text={t(lapsed ? 'account.signIn.expired' : 'account.signIn.text')}
      form={form}
      action={{ label: t('account.signIn.action'), ...submit }}
      links={links}
    >
      {lapsed && waiting.length > 0 && (
        <Banner
          icon="time-outline"
          text={t('account.signIn.waiting', { count: waiting.length, username: lapsed.username })}
        />
      )}
      <NotPortalNotice />
      <UsernameField form={form} {...thenGoTo(form, 'password')} />
      <PasswordField form={form} name="password" {...thenSubmit(submit)} />
    </AccountForm>
  );
}
