import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useOwnReview } from '@/services/reviews/ownReview';
import { writeReview } from '../links';

export function WriteReviewButton({ electiveId }) {
  const { t } = useTranslation();
  const { published, waiting, draft } = useOwnReview(electiveId);
  const action = (draft && 'resume') || ((published || waiting) && 'edit') || 'title';
  return <Button icon="create-outline" label={t(`reviews.write.${action}`)} onPress={() => writeReview(electiveId)} />;
}
