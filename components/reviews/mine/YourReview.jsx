import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { useOwnReview } from '@/services/reviews/ownReview';
import { DraftCard, PublishedCard, WaitingCard } from './ownCards';

/** The reader's own review on Elective detail. A waiting version stands in for the published one that it replaces. */
export function YourReview({ elective }) {
  const { t } = useTranslation();
  const { published, waiting, draft } = useOwnReview(elective.id);
  if (!published && !waiting && !draft) return null;
  return (
    <Section title={t('reviews.mine.yours')}>
      {draft && <DraftCard elective={elective} {...draft} />}
      {waiting ? (
        <WaitingCard elective={elective} review={waiting} />
      ) : (
        published && <PublishedCard review={published} />
      )}
    </Section>
  );
}
