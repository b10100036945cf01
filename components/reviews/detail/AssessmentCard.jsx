import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Column, Row } from '@/components/common/Stack';
import { Meter } from '../Meter';
import { assessmentName } from '../scores';

function Source({ name, assessment, missing }) {
  const { t } = useTranslation();
  return (
    <Column gap="xxs" grow accessible>
      <AppText variant="caption" color="muted">
        {name}
      </AppText>
      <AppText variant="subheading" color={assessment ? 'text' : 'muted'}>
        {assessment ? assessmentName(t, assessment) : missing}
      </AppText>
    </Column>
  );
}

/** How the course is assessed, by the catalogue and by those who took it. */
export function AssessmentCard({ elective }) {
  const { t } = useTranslation();
  const { assessment, reportedAssessment, assessments = [], reviewCount } = elective;
  return (
    <Card>
      <AppText variant="subheading" role="heading" aria-level={2}>
        {t('reviews.assessment.title')}
      </AppText>
      <Row gap="md" align="flex-start">
        <Source
          name={t('reviews.assessment.catalogue')}
          assessment={assessment}
          missing={t('reviews.assessment.notGiven')}
        />
        <Source
          name={t('reviews.assessment.reported')}
          assessment={reportedAssessment}
          missing={t('reviews.assessment.noReports')}
        />
      </Row>
      {assessment && reportedAssessment && assessment !== reportedAssessment && (
        <IconLine icon="alert-circle-outline" color="warning" text={t('reviews.assessment.differs')} />
      )}
      {assessments.map(({ assessment: method, count }) => (
        <Row key={method} gap="md" accessible>
          <Row spread grow>
            <AppText variant="caption" grow>
              {assessmentName(t, method)}
            </AppText>
            <AppText variant="caption" color="muted">
              {t('reviews.assessment.share', { part: count, whole: reviewCount })}
            </AppText>
          </Row>
          <Column grow>
            <Meter value={count} max={reviewCount} tone={method === reportedAssessment ? 'primary' : 'outline'} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
