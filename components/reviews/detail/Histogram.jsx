import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles, useTheme } from '@/context/theme';
import { POINTS, scoreTone, scoreWord } from '../scores';

function Bar({ count, tallest, tone }) {
  const { colors, space } = useTheme();
  // One review among hundreds still shows, and stands taller than none.
  const height = count === 0 ? space.xxs : Math.max(space.xs, (count / tallest) * space.xxl);
  return (
    <Column gap="hair" grow>
      <AppText variant="small" color="muted" centered>
        {count > 0 ? count : ''}
      </AppText>
      <Svg width="100%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={Math.min(space.xs, height / 2)}
          fill={colors[count > 0 ? tone : 'border']}
        />
      </Svg>
    </Column>
  );
}

/** How many reviews gave each of the five points of a score. */
export function Histogram({ score, counts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spoken = POINTS.map((point) => `${scoreWord(t, score, point)}: ${counts[point - 1]}`).join(', ');
  return (
    <Row gap="xs" align="flex-end" accessible role="img" aria-label={spoken} style={styles.bars}>
      {counts.map((count, index) => (
        <Bar key={index} count={count} tallest={Math.max(...counts)} tone={scoreTone(score, index + 1)} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ space, type }) => ({ bars: { minHeight: space.xxl + type.small.lineHeight } }));
