import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/backend/OfflineBanner';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Loading } from '@/components/common/Loading';
import { Column } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';

function Note({ text, action }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.note}>
      <AppText color="muted" centered>
        {text}
      </AppText>
      {action && <Button kind="text" compact {...action} />}
    </Column>
  );
}

function NextStep({ read, onClearFilters }) {
  const { t } = useTranslation();
  if (!read.data && read.error) {
    return (
      <Note text={t('reviews.advice.notLoaded')} action={{ label: t('common.retry'), onPress: () => read.refetch() }} />
    );
  }
  if (!read.data) return <Loading />;
  if (read.hasNextPage) {
    return <Button kind="soft" label={t('reviews.advice.more')} busy={read.isFetching} onPress={read.loadMore} />;
  }
  const action = onClearFilters && { label: t('reviews.advice.showAll'), onPress: onClearFilters };
  if (read.items.length > 0) return action ? <Button kind="text" compact {...action} /> : null;
  return <Note text={t(action ? 'reviews.advice.noMatch' : 'reviews.advice.onlyYours')} action={action} />;
}

/** What follows the last piece of advice: the way to more, or why there is none. */
export function AdviceEnd({ read, isExplained, onClearFilters }) {
  const styles = useStyles();
  return (
    <Column style={styles.end}>
      <NextStep read={read} onClearFilters={onClearFilters} />
      {!isExplained && <OfflineBanner error={read.error} onRetry={read.data && read.refetch} />}
    </Column>
  );
}

const useStyles = themedStyles(({ space }) => ({ end: { paddingTop: space.md }, note: { padding: space.lg } }));
