import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import { MAX_SCORE, SCORES } from '@/domain/schemas/review';
import { formatDate, formatTerm, joinFacts } from '@/helpers/format';
import { momentAt } from '@/services/campus/now';
import { Meter } from './Meter';
import { assessmentName, scoreName, scoreTone, scoreWord } from './scores';

const BLANK_LINES = /\n\s*\n/g;

function Score({ score, value }) {
  const { t } = useTranslation();
  const tone = scoreTone(score, value);
  const [name, word] = [scoreName(t, score), scoreWord(t, score, value)];
  return (
    <Column gap="xs" grow accessible role="img" aria-label={t('reviews.scores.spoken', { name, value, word })}>
      <AppText variant="small" color="muted">
        {name}
      </AppText>
      <Meter value={value} max={MAX_SCORE} tone={tone} segmented />
      <AppText variant="label" color={tone}>
        {word}
      </AppText>
    </Column>
  );
}

/** What a review says: when and with whom, its three scores and the advice. */
export function ReviewText({ review }) {
  const { t } = useTranslation();
  const assessment = t('reviews.advice.assessedBy', { method: assessmentName(t, review.assessment) });
  return (
    <Column>
      <Column gap="xxs">
        <AppText variant="subheading">{joinFacts(formatTerm(t, review.term), review.teacher)}</AppText>
        <AppText variant="caption" color="muted">
          {assessment}
        </AppText>
      </Column>
      <Row gap="lg" align="flex-start">
        {SCORES.map((score) => (
          <Score key={score} score={score} value={review[score]} />
        ))}
      </Row>
      <AppText selectable>{review.advice.replace(BLANK_LINES, '\n\n')}</AppText>
    </Column>
  );
}

export function ReviewDate({ review }) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="muted" grow>
      {formatDate(t, momentAt(review.updatedAt))}
    </AppText>
  );
}
