import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { TextField } from '@/components/common/TextField';
import { themedStyles } from '@/context/theme';
import { MAX_ADVICE_LENGTH, MIN_ADVICE_LENGTH } from '@/domain/schemas/review';

/** The input has no `maxLength`, which would cut a long paste short without a word. The counter warns instead. */
export function AdviceField(field) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { length } = field.value.trim();
  const missing = MIN_ADVICE_LENGTH - length;
  return (
    <TextField
      label={t('reviews.fields.advice')}
      placeholder={t('reviews.write.advicePrompt')}
      hint={
        length > 0 && missing > 0 ? t('reviews.write.moreNeeded', { count: missing }) : t('reviews.write.adviceHint')
      }
      trailing={
        <AppText variant="caption" color={length > MAX_ADVICE_LENGTH ? 'danger' : 'muted'}>
          {`${length} / ${MAX_ADVICE_LENGTH}`}
        </AppText>
      }
      multiline
      style={styles.input}
      {...field}
    />
  );
}

const useStyles = themedStyles(({ size }) => ({ input: { minHeight: size.textArea + size.touch } }));
