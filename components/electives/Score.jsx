import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import { Meter } from '@/components/reviews/Meter';
import { averagesOf, standingOf } from '@/domain/electives/ratings';
import { MAX_SCORE } from '@/domain/schemas/review';
import { formatAverage } from './labels';

const INKS = { good: 'success', poor: 'danger' };

export const AVERAGES = ['avgOverall', 'avgGrading', 'avgWorkload'];

/** One of a summary's averages as a figure over a bar, with `children` beside the figure. */
export function Score({ name, summary, children }) {
  const average = averagesOf(summary)[name];
  const ink = INKS[standingOf(name, summary)];
  return (
    <Column gap="xxs" grow>
      <Row gap="xs" align="baseline" wrap>
        <AppText variant="heading" color={ink}>
          {formatAverage(average)}
        </AppText>
        {children}
      </Row>
      <Meter value={average ?? 0} max={MAX_SCORE} tone={ink ?? 'outline'} />
    </Column>
  );
}
