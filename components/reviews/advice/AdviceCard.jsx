import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { useAccount } from '@/context/AccountProvider';
import { themedStyles } from '@/context/theme';
import { joinFacts } from '@/helpers/format';
import { explainError } from '@/services/backend/explainError';
import { useVote } from '@/services/reviews/reactions';
import { ReviewDate, ReviewText } from '../ReviewText';
import { ReportSheet } from './ReportSheet';

/** Somebody else's review, with its helpful vote and its report. */
export const AdviceCard = memo(function AdviceCard({ review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requireSignIn } = useAccount();
  const [isReporting, setReporting] = useState(false);
  const { voted, helpfulCount, toggle } = useVote(review, {
    onError: (error) => toast.error(t('reviews.advice.voteFailed'), { description: explainError(error, t) }),
  });
  return (
    <Card role="article" style={styles.card}>
      <ReviewText review={review} />
      <Row gap="xs">
        <ReviewDate review={review} />
        <Chip
          icon={voted ? 'thumbs-up' : 'thumbs-up-outline'}
          label={joinFacts(t('reviews.advice.vote'), helpfulCount)}
          selected={voted}
          onPress={() => requireSignIn() && toggle()}
        />
        <IconButton
          icon={review.reported ? 'flag' : 'flag-outline'}
          label={t(review.reported ? 'reviews.report.reported' : 'reviews.report.title')}
          color="muted"
          disabled={review.reported}
          style={styles.flag}
          onPress={() => requireSignIn() && setReporting(true)}
        />
      </Row>
      {isReporting && <ReportSheet review={review} onClose={() => setReporting(false)} />}
    </Card>
  );
});

const useStyles = themedStyles(({ space }) => ({
  card: { paddingBottom: space.sm },
  flag: { marginRight: -space.sm },
}));
