import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { explainError } from '@/services/backend/explainError';

export function HiddenNotice({ review }) {
  const { t } = useTranslation();
  if (review?.status !== 'hidden') return null;
  return (
    <Banner
      icon="eye-off-outline"
      title={t('reviews.mine.hidden')}
      text={t('reviews.mine.hiddenText', { reason: review.hiddenReason })}
    />
  );
}

/** Why a review came back as a draft. */
export function RefusalNotice({ refusal }) {
  const { t } = useTranslation();
  if (!refusal) return null;
  const text = t('account.queue.keptAsDraft', { reason: explainError(refusal, t) });
  return <Banner tone="danger" icon="alert-circle" title={t('reviews.mine.refused')} text={text} />;
}
