import Svg, { Rect } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import { useTheme } from '@/context/theme';
import { averagesOf, standingOf } from '@/domain/electives/ratings';
import { formatAverage } from './labels';

const TOP_SCORE = 5;
const INKS = { good: 'success', poor: 'danger' };

export const AVERAGES = ['avgOverall', 'avgGrading', 'avgWorkload'];

/** One of a summary's averages as a figure over a bar, with `children` beside the figure. */
export function Score({ name, summary, children }) {
  const { colors, size } = useTheme();
  const average = averagesOf(summary)[name];
  const ink = INKS[standingOf(name, summary)];
  const bar = { height: size.edge, rx: size.edge / 2 };
  return (
    <Column gap="xxs" grow>
      <Row gap="xs" align="baseline" wrap>
        <AppText variant="heading" color={ink}>
          {formatAverage(average)}
        </AppText>
        {children}
      </Row>
      <Svg width="100%" height={size.edge} aria-hidden>
        <Rect {...bar} width="100%" fill={colors.fill} />
        <Rect {...bar} width={`${(100 * (average ?? 0)) / TOP_SCORE}%`} fill={colors[ink ?? 'outline']} />
      </Svg>
    </Column>
  );
}
