import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/backend/OfflineBanner';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Loading } from '@/components/common/Loading';
import { Section } from '@/components/common/Section';
import { Column } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { useOthersReviews } from '@/services/reviews/reviewReads';
import { AdviceCard } from './AdviceCard';
import { AdviceControls } from './AdviceControls';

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

function AdviceList({ read, onClearFilters }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!read.data && read.error) {
    return (
      <Note text={t('reviews.advice.notLoaded')} action={{ label: t('common.retry'), onPress: () => read.refetch() }} />
    );
  }
  if (!read.data) return <Loading />;
  if (read.items.length === 0) {
    const action = onClearFilters && { label: t('reviews.advice.showAll'), onPress: onClearFilters };
    return <Note text={t(action ? 'reviews.advice.noMatch' : 'reviews.advice.onlyYours')} action={action} />;
  }
  return (
    <Column aria-busy={read.isPlaceholderData} style={read.isPlaceholderData && styles.outdated}>
      {read.items.map((review) => (
        <AdviceCard key={review.id} review={review} />
      ))}
      {read.hasNextPage && (
        <Button kind="soft" label={t('reviews.advice.more')} busy={read.isFetchingNextPage} onPress={read.loadMore} />
      )}
    </Column>
  );
}

/** Other students' reviews. `isExplained` says that the screen already has an Offline banner. */
export function AdviceSection({ elective, view, onChangeView, isExplained }) {
  const { t } = useTranslation();
  const read = useOthersReviews(elective.id, view);
  const isFiltered = Boolean(view.teacher || view.term);
  return (
    <Section title={t('reviews.advice.title')}>
      <AdviceControls elective={elective} view={view} onChange={onChangeView} />
      <AdviceList read={read} onClearFilters={isFiltered ? () => onChangeView({ sort: view.sort }) : undefined} />
      {!isExplained && <OfflineBanner error={read.error} onRetry={read.refetch} />}
    </Section>
  );
}

const useStyles = themedStyles(({ opacity, space }) => ({
  note: { padding: space.lg },
  outdated: { opacity: opacity.disabled },
}));
