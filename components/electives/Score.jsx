import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import { Meter } from '@/components/reviews/Meter';
import { averagesOf, standingOf } from '@/domain/electives/ratings';
import { MAX_SCORE } from '@/domain/schemas/review';
import { formatAverage } from './labels';

const LARGE_TEXT = 1.05;
const STACKED = { flexDirection: 'column', alignItems: 'flex-start', gap: 0 };
const INKS = { good: 'success', poor: 'danger' };

export const AVERAGES = ['avgOverall', 'avgGrading', 'avgWorkload'];

/** One of a summary's averages as a figure over a bar, with `children` beside the figure. */
export function Score({ name, summary, children }) {
  const average = averagesOf(summary)[name];
  const ink = INKS[standingOf(name, summary)];
  // Left to wrap, some of a row's labels would drop a line and others not.
  const isStacked = useWindowDimensions().fontScale > LARGE_TEXT;
  return (
    <Column gap="xxs" grow>
      <Row gap="xs" align="baseline" wrap style={isStacked && STACKED}>
        <AppText variant="heading" color={ink}>
          {formatAverage(average)}
        </AppText>
        {children}
      </Row>
      <Meter value={average ?? 0} max={MAX_SCORE} tone={ink ?? 'outline'} />
    </Column>
  );
}
