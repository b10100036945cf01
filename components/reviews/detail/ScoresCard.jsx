import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconLine } from '@/components/common/IconLine';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { hasFewReviews } from '@/domain/electives/ratings';
import { teacherGap } from '@/domain/reviews/teacherGap';
import { MAX_SCORE, SCORES } from '@/domain/schemas/review';
import { Meter } from '../Meter';
import { AVERAGE_OF, averageTone, SCORE_ICONS, scoreName, scoreWord } from '../scores';
import { Histogram } from './Histogram';

function ScoreRow({ score, elective }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = averageTone(score, elective);
  const value = elective[AVERAGE_OF[score]];
  const counts = elective.histograms?.[score];
  return (
    <Row gap="md" align="flex-end" style={styles.row}>
      <Column gap="xxs" grow>
        <Row gap="xs">
          <Icon name={SCORE_ICONS[score]} size="iconSmall" />
          <AppText variant="label" color="muted" grow>
            {scoreName(t, score)}
          </AppText>
        </Row>
        <Row align="baseline" wrap style={styles.figure}>
          <AppText variant="title" color={tone === 'neutral' ? 'text' : tone} testID={`average-${score}`}>
            {value.toFixed(1)}
          </AppText>
          <AppText variant="label">{scoreWord(t, score, value)}</AppText>
        </Row>
      </Column>
      <Column gap="xs" grow>
        {counts ? (
          <Histogram score={score} counts={counts} />
        ) : (
          <Meter value={value} max={MAX_SCORE} tone={tone} segmented />
        )}
        <Row spread aria-hidden>
          {[1, MAX_SCORE].map((end) => (
            <AppText key={end} variant="small" color="muted">
              {scoreWord(t, score, end)}
            </AppText>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

function TeacherGapNote({ teachers = [] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gap = teacherGap(teachers);
  if (!gap) return null;
  const [best, worst] = [gap.best, gap.worst].map(({ teacher, average }) => `${teacher} ${average.toFixed(1)}`);
  return (
    <View style={styles.row}>
      <IconLine icon="people-outline" color="warning" text={t(`reviews.detail.gap.${gap.score}`, { best, worst })} />
    </View>
  );
}

/** The answer to "should I take this?": the three averages, how they are spread, and how many reviews they rest on. */
export function ScoresCard({ elective, onReadAdvice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = elective.reviewCount;
  return (
    <Card edge="primary" style={count > 0 && styles.card}>
      <Row spread>
        <Row wrap style={styles.sample}>
          <AppText variant="subheading" role="heading" aria-level={2}>
            {t('electives.reviewCount', { count })}
          </AppText>
          {hasFewReviews(elective) && <Badge tone="warning" label={t('electives.fewReviews')} />}
        </Row>
        {count > 0 && <Button kind="text" compact label={t('reviews.detail.readAdvice')} onPress={onReadAdvice} />}
      </Row>
      {count > 0 ? (
        SCORES.map((score) => <ScoreRow key={score} score={score} elective={elective} />)
      ) : (
        <AppText color="muted">{t('reviews.detail.beFirst')}</AppText>
      )}
      <TeacherGapNote teachers={elective.teachers} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  card: { gap: 0, paddingVertical: space.xs },
  sample: { flex: 1 },
  row: { paddingVertical: space.sm, borderTopWidth: space.hair, borderTopColor: colors.border },
  figure: { rowGap: 0 },
}));
