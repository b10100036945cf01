// The author's view of a review in each of its states. `heading` is what stands at the top of the card.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Row } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { useAccount } from '@/context/AccountProvider';
import { themedStyles } from '@/context/theme';
import { explainError } from '@/services/backend/explainError';
import { deleteReview, discardReviewDraft, retryReview, stopSending } from '@/services/reviews/ownReview';
import { writeReview } from '../links';
import { ReviewDate, ReviewText } from '../ReviewText';
import { HiddenNotice, RefusalNotice } from './notices';

const Action = (props) => <Button kind="text" tone="neutral" compact {...props} />;
const MainAction = (props) => <Button kind="soft" compact {...props} />;

export function PublishedCard({ review, heading }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [confirm, question] = useConfirm();
  const deletion = useMutation({
    mutationFn: () => deleteReview(review.electiveId),
    onSuccess: () => toast.success(t('reviews.mine.deleted')),
    onError: (error) => toast.error(t('reviews.mine.notDeleted'), { description: explainError(error, t) }),
  });
  const askToDelete = async () =>
    (await confirm(t('reviews.mine.delete', { returnObjects: true }))) && deletion.mutate();
  return (
    <Card role="article" edge={review.status === 'hidden' ? 'warning' : 'success'} style={styles.card}>
      {heading}
      <HiddenNotice review={review} />
      <ReviewText review={review} />
      {review.helpfulCount > 0 && (
        <IconLine icon="thumbs-up-outline" text={t('reviews.mine.helpful', { count: review.helpfulCount })} />
      )}
      <Row>
        <ReviewDate review={review} />
        <Action label={t('common.delete')} busy={deletion.isPending} onPress={askToDelete} />
        <MainAction label={t('common.edit')} onPress={() => writeReview(review.electiveId)} />
      </Row>
      {question}
    </Card>
  );
}

export function WaitingCard({ elective, review, heading }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, requireSignIn } = useAccount();
  const sending = useMutation({
    mutationFn: () => retryReview(elective.id),
    onSuccess: ({ error }) =>
      error?.transient && toast.error(t('reviews.mine.stillWaiting'), { description: explainError(error, t) }),
  });
  return (
    <Card role="article" flat edge="outline" style={styles.card}>
      {heading}
      <Banner
        icon="time-outline"
        title={t('reviews.mine.waiting')}
        text={t(user ? 'reviews.mine.waitingForNetwork' : 'reviews.mine.waitingForSignIn')}
      />
      <ReviewText review={review} />
      <Row wrap style={styles.actions}>
        <Action label={t('reviews.mine.stop')} onPress={() => stopSending(elective.id)} />
        <Action label={t('common.edit')} onPress={() => writeReview(elective.id)} />
        <MainAction
          label={t(user ? 'reviews.mine.sendNow' : 'account.signIn.action')}
          busy={sending.isPending}
          onPress={() => requireSignIn() && sending.mutate()}
        />
      </Row>
    </Card>
  );
}

export function DraftCard({ elective, review, refusal, heading }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [confirm, question] = useConfirm();
  const askToDiscard = async () =>
    (await confirm(t('reviews.write.discard', { returnObjects: true }))) && discardReviewDraft(elective.id);
  return (
    <Card role="article" flat style={styles.card}>
      {heading}
      <RefusalNotice refusal={refusal} />
      <Badge icon="document-text-outline" label={t('reviews.mine.draft')} />
      {Boolean(review.advice) && (
        <AppText color="muted" numberOfLines={3}>
          {review.advice}
        </AppText>
      )}
      <Row style={styles.actions}>
        <Action label={t('reviews.write.discard.action')} onPress={askToDiscard} />
        <MainAction label={t('reviews.mine.continue')} onPress={() => writeReview(elective.id)} />
      </Row>
      {question}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { paddingBottom: space.md },
  actions: { justifyContent: 'flex-end' },
}));
