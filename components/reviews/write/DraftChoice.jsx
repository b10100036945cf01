import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { SCORES } from '@/domain/schemas/review';
import { formatTerm, joinFacts } from '@/helpers/format';
import { RefusalNotice } from '../mine/notices';
import { scoreName } from '../scores';

function Candidate({ review, refusal, keepOnly }) {
  const { t } = useTranslation();
  const scores = SCORES.map((score) => review[score] && `${scoreName(t, score)} ${review[score]}`);
  return (
    <Card role="article">
      <RefusalNotice refusal={refusal} />
      <AppText variant="caption" color="muted">
        {joinFacts(review.term && formatTerm(t, review.term), review.teacher, ...scores)}
      </AppText>
      <AppText selectable>{review.advice}</AppText>
      <Button kind="soft" compact label={t('reviews.write.choice.action')} onPress={keepOnly} />
    </Card>
  );
}

/** Stands before the form while one review has several drafts, so that none is dropped unasked. */
export function DraftChoice({ drafts }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('reviews.write.choice.title')}>
      <Banner
        tone="neutral"
        icon="documents-outline"
        text={t('reviews.write.choice.text', { name: drafts[0].elective.name })}
      />
      {drafts.map((draft, place) => (
        <Candidate key={place} {...draft} />
      ))}
    </Screen>
  );
}
