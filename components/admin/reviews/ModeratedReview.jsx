import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { formatTerm, joinFacts } from '@/helpers/format';
import { dismissReports, restoreReview } from '@/services/admin/changes';
import { ActionButton } from '../ActionButton';
import { formatInstant } from '../words';

const MAX_REPORTS_SHOWN = 10;

export function ModeratedReview({ review, onHide }) {
  const { t } = useTranslation();
  const { id, elective, reports, revised } = review;
  const isHidden = review.status === 'hidden';
  const isWaiting = reports.length > 0 || revised;
  const complaints = reports.map(({ reason, note }) => joinFacts(t(`reviews.report.reasons.${reason}`), note));
  return (
    <Card edge={isWaiting ? 'warning' : undefined} role="group" aria-label={elective.name}>
      <AppText variant="subheading">{elective.name}</AppText>
      <AppText variant="caption" color="muted">
        {joinFacts(elective.code, formatTerm(t, review.term), review.teacher, formatInstant(t, review.updatedAt))}
      </AppText>
      <AppText variant="label">{t('admin.reviews.scores', { replace: review })}</AppText>
      <AppText selectable>{review.advice}</AppText>
      {reports.length > 0 && (
        <Banner
          icon="flag"
          title={t('admin.reviews.reports', { count: reports.length })}
          text={[...new Set(complaints)].slice(0, MAX_REPORTS_SHOWN).join('\n')}
        />
      )}
      {isHidden && (
        <Banner
          tone="neutral"
          icon="eye-off"
          title={t(revised ? 'admin.reviews.revised' : 'admin.reviews.views.hidden')}
          text={review.hiddenReason}
        />
      )}
      <Row wrap>
        {isHidden ? (
          <ActionButton
            label={t('admin.reviews.restore')}
            run={() => restoreReview(id)}
            done={t('admin.reviews.restored')}
          />
        ) : (
          <Button kind="soft" tone="danger" compact label={t('admin.reviews.hide')} onPress={onHide} />
        )}
        {isWaiting && (
          <ActionButton
            tone="neutral"
            label={t(isHidden ? 'admin.reviews.keepHidden' : 'admin.reviews.keepVisible')}
            run={() => dismissReports(id)}
          />
        )}
      </Row>
    </Card>
  );
}
