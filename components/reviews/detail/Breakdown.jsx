import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { themedStyles } from '@/context/theme';
import { hasFewReviews } from '@/domain/electives/ratings';
import { MAX_SCORE, SCORES } from '@/domain/schemas/review';
import { formatTerm, joinFacts } from '@/helpers/format';
import { Meter } from '../Meter';
import { AVERAGE_OF, averageTone, scoreName } from '../scores';

const ROWS_AT_FIRST = 4;

/** The words for a teacher or a term. */
export const groupName = (t, by, group) => (by === 'term' ? formatTerm(t, group.term) : group.teacher);

function GroupRow({ by, group, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = groupName(t, by, group);
  const sample = t('electives.reviewCount', { count: group.reviewCount });
  const averageIn = (score) => group[AVERAGE_OF[score]];
  const spoken = [name, sample, ...SCORES.map((score) => `${scoreName(t, score)} ${averageIn(score).toFixed(1)}`)];
  return (
    <Touchable
      aria-label={spoken.join(', ')}
      accessibilityHint={t('reviews.breakdown.hint')}
      style={styles.row}
      onPress={onPress}
    >
      <Column gap="xxs" style={styles.name}>
        <AppText variant="label">{by === 'term' ? formatTerm(t, group.term, 'termInColumn') : name}</AppText>
        <AppText variant="small" color="muted">
          {joinFacts(sample, hasFewReviews(group) && t('reviews.breakdown.few'))}
        </AppText>
      </Column>
      {SCORES.map((score) => (
        <Column key={score} gap="xxs" grow>
          <AppText variant="label" color={averageTone(score, group)}>
            {averageIn(score).toFixed(1)}
          </AppText>
          <Meter value={averageIn(score)} max={MAX_SCORE} tone={averageTone(score, group)} />
        </Column>
      ))}
    </Touchable>
  );
}

/** The averages for each teacher or each term, as `by` says. Choosing a row gives `onChoose` its filter. */
export function Breakdown({ by, groups = [], onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  if (groups.length === 0) return null;
  const shown = showsAll ? groups : groups.slice(0, ROWS_AT_FIRST);
  return (
    <Card style={styles.card}>
      <Row align="baseline" style={styles.head}>
        <AppText variant="subheading" role="heading" aria-level={2} style={styles.name}>
          {t(`reviews.breakdown.${by}`)}
        </AppText>
        {SCORES.map((score) => (
          <AppText key={score} variant="tiny" color="muted" grow aria-hidden>
            {scoreName(t, score)}
          </AppText>
        ))}
      </Row>
      {shown.map((group) => (
        <GroupRow key={group[by]} by={by} group={group} onPress={() => onChoose({ [by]: group[by] })} />
      ))}
      {shown.length < groups.length && (
        <Button
          kind="text"
          compact
          label={t('reviews.breakdown.all', { count: groups.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  card: { gap: 0, paddingBottom: space.xs },
  head: { paddingBottom: space.sm },
  name: { flex: 2.4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingVertical: space.sm,
    borderTopWidth: space.hair,
    borderTopColor: colors.border,
  },
}));
