import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { themedStyles, useTheme } from '@/context/theme';
import { POINTS, SCORE_ICONS, scoreName, scoreWord } from '../scores';

/** One score from 1 to 5, with a word on every point so that nobody has to guess which end is which. */
export function ScoreField({ score, value, error, onChange }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();

  const fillOf = (point) => point <= value && { backgroundColor: tones.primary[point === value ? 'ink' : 'soft'] };
  const inkOf = (point, plain) => (point === value && 'onPrimary') || (point < value ? 'primary' : plain);
  return (
    <Field error={error}>
      <Row wrap style={styles.question}>
        <Icon name={SCORE_ICONS[score]} color="primary" />
        <AppText variant="subheading">{scoreName(t, score)}</AppText>
        <AppText variant="caption" color="muted">
          {t(`reviews.scores.${score}.question`)}
        </AppText>
      </Row>
      <Row gap="xs" align="stretch" role="radiogroup" aria-label={scoreName(t, score)}>
        {POINTS.map((point) => (
          <Touchable
            key={point}
            role="radio"
            aria-checked={point === value}
            aria-label={`${point} ${scoreWord(t, score, point)}`}
            style={[styles.point, fillOf(point)]}
            onPress={() => onChange(point)}
          >
            <AppText variant="heading" color={inkOf(point, 'text')}>
              {point}
            </AppText>
            <AppText variant="tiny" color={inkOf(point, 'muted')} centered>
              {scoreWord(t, score, point)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  question: { rowGap: 0, paddingBottom: space.xs },
  point: {
    flex: 1,
    alignItems: 'center',
    minHeight: size.button,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
}));
