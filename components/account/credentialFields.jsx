import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Field } from '@/components/common/Field';
import { FormField } from '@/components/common/FormField';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { themedStyles } from '@/context/theme';
import { MIN_PASSWORD_LENGTH } from '@/domain/schemas/account';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

function SecretInput({ label, hint, error, ...input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isShown, setShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.box}>
        <TextField
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={!isShown}
          style={[styles.input, error && styles.invalid]}
          {...VERBATIM}
          {...input}
        />
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'account.fields.hide' : 'account.fields.show')}
          color="muted"
          style={styles.eye}
          onPress={() => setShown(!isShown)}
        />
      </View>
    </Field>
  );
}

/** `isNew` marks a password that is being chosen, for its hint and for password managers. */
export function PasswordField({ name, isNew, ...props }) {
  const { t } = useTranslation();
  return (
    <FormField
      as={SecretInput}
      name={name}
      label={t(`account.fields.${name}`)}
      hint={isNew && t('account.fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}

export function UsernameField(props) {
  const { t } = useTranslation();
  return (
    <FormField name="username" label={t('account.fields.username')} autoComplete="username" {...VERBATIM} {...props} />
  );
}

export function CodeField({ name, ...props }) {
  const { t } = useTranslation();
  const typing = { ...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off' };
  return <FormField name={name} label={t(`account.fields.${name}`)} {...typing} {...props} />;
}

/** Props that make a field's return key move on to the field named. */
export const thenGoTo = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});

/** Props that make a field's return key press the form's button. */
export const thenSubmit = ({ onPress }) => ({ enterKeyHint: 'go', onSubmitEditing: onPress });

export function NotPortalNotice() {
  const { t } = useTranslation();
  return <Banner tone="neutral" icon="shield-checkmark-outline" text={t('account.notPortal')} />;
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  box: { justifyContent: 'center' },
  input: { paddingRight: size.button },
  invalid: { borderColor: colors.danger },
  eye: { position: 'absolute', right: space.xs },
}));
