import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { ReadState } from '@/components/backend/ReadState';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Body } from '@/components/common/Body';
import { Button } from '@/components/common/Button';
import { IconLine } from '@/components/common/IconLine';
import { Loading } from '@/components/common/Loading';
import { Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { useAccount } from '@/context/AccountProvider';
import { useLeave } from '@/helpers/useLeave';
import { deviceOwnerId, useSession } from '@/services/account/session';
import { explainError } from '@/services/backend/explainError';
import { sendReview, useOwnReview } from '@/services/reviews/ownReview';
import { useElective } from '@/services/reviews/reviewReads';
import { HiddenNotice, RefusalNotice } from '../mine/notices';
import { DraftChoice } from './DraftChoice';
import { ReviewFields } from './ReviewFields';
import { useAnchors } from './useAnchors';
import { useReviewForm } from './useReviewForm';

function ReviewForm({ elective, own, taken }) {
  const { t } = useTranslation();
  const leave = useLeave({ pathname: '/elective/[id]', params: { id: elective.id } });
  const { user, requireSignIn } = useAccount();
  const anchors = useAnchors();
  const [confirm, question] = useConfirm();
  const { form, startOver } = useReviewForm(elective, own, taken);
  const { isSubmitting } = form.formState;
  // While its first try is under way, a new review is in the queue but is not yet one to edit.
  const isEdit = Boolean(own.published || (own.waiting && !isSubmitting));

  async function post(review) {
    if (!requireSignIn()) return;
    const { outcome, error } = await sendReview(elective, review);
    if (outcome === 'refused') return anchors.scrollTo('top');
    if (outcome === 'sent') toast.success(t(isEdit ? 'reviews.write.saved' : 'reviews.write.posted'));
    else if (error?.transient) toast.info(t('reviews.write.queued'), { description: explainError(error, t) });
    leave();
  }

  const submit = form.handleSubmit(post);
  const askToDiscard = async () => (await confirm(t('reviews.write.discard', { returnObjects: true }))) && startOver();
  const action = user ? (isEdit ? 'save' : 'post') : 'signInToPost';

  return (
    <Screen
      title={t(isEdit ? 'reviews.write.edit' : 'reviews.write.title')}
      actions={
        own.draft && (
          <Button kind="text" tone="neutral" compact label={t('reviews.write.discard.action')} onPress={askToDiscard} />
        )
      }
      scroll={false}
      footer={<Button label={t(`reviews.write.${action}`)} busy={isSubmitting} onPress={submit} />}
    >
      <Body {...anchors.body}>
        <Column gap="xs" ref={anchors.anchor('top')}>
          <AppText variant="title" role="heading" aria-level={2}>
            {elective.name}
          </AppText>
          <IconLine icon="lock-closed-outline" text={t('reviews.write.anonymous')} />
          <IconLine
            icon="document-text-outline"
            text={t(own.draft ? 'reviews.write.draftSaved' : 'reviews.write.savesDraft')}
          />
        </Column>
        <RefusalNotice refusal={own.draft?.refusal} />
        <HiddenNotice review={own.published} />
        {own.published?.status === 'visible' && <Banner tone="neutral" text={t('reviews.write.replaces')} />}
        {own.error?.transient && (
          <Banner icon="cloud-offline-outline" title={t('account.offline')} text={t('reviews.write.offline')} />
        )}
        <ReviewFields form={form} elective={elective} anchors={anchors} />
      </Body>
      {question}
    </Screen>
  );
}

/** Writes a review, or edits the one that the user already has. Signing in is needed only to post. */
export function WriteReviewScreen({ electiveId, taken }) {
  const { t } = useTranslation();
  const { ready } = useAccount();
  const ownerId = useSession(deviceOwnerId);
  const read = useElective(electiveId);
  const own = useOwnReview(electiveId);
  if (own.drafts.length > 1) return <DraftChoice drafts={own.drafts} />;
  const isUnknown = own.isFirstLoad && !own.draft && !own.waiting;
  // The key clears the form when another account signs in. A draft typed while signed out is read back from the store.
  if (ready && read.data && !isUnknown)
    return <ReviewForm key={ownerId} elective={read.data} own={own} taken={taken} />;
  return (
    <Screen title={t('reviews.write.title')}>
      <ReadState read={read}>{() => <Loading />}</ReadState>
    </Screen>
  );
}
