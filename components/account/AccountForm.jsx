import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { FormRefusal } from '@/components/backend/FormRefusal';
import { Column } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';

/** The frame of the account's forms: an opening, the fields, one wide button, and `links` under it. */
export function AccountForm({ title, heading, text, form, action, links, children }) {
  const styles = useStyles();
  return (
    <Screen title={title}>
      <Column gap="lg" style={styles.form}>
        <Column gap="xs">
          {heading && (
            <AppText variant="title" role="heading" aria-level={2}>
              {heading}
            </AppText>
          )}
          <AppText color="muted">{text}</AppText>
        </Column>
        {children}
        {form && <FormRefusal form={form} />}
        <Button {...action} />
        {links}
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  form: { width: '100%', maxWidth: size.sheet, alignSelf: 'center', paddingTop: space.sm },
}));
