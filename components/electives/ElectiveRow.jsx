import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { currentOfferings, peopleOf, teachersOf } from '@/domain/electives/offerings';
import { cautionsOf, hasFewReviews } from '@/domain/electives/ratings';
import { joinFacts } from '@/helpers/format';
import { Cautions } from './Cautions';
import { edgeFor, FitBadge } from './FitBadge';
import { formatAssessment, formatCredit, formatSome, formatWhen } from './labels';
import { AVERAGES, Score } from './Score';
import { ShortlistButton } from './ShortlistButton';
import { rememberTeacher } from './soughtTeacher';

/** `offering` is the one that earned the course its `fit`, if any did. `teacher` is one whom the search names. */
export const ElectiveRow = memo(function ElectiveRow({
  elective,
  summary,
  fit,
  offering,
  teacher,
  termKey,
  selected,
  onOpen,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const teachers = peopleOf([{ teacher }, offering ?? [], currentOfferings(elective, termKey)].flat());
  const isRated = summary.reviewCount > 0;
  const isPooled = summary.reviewCount > 1 && teachersOf(elective.offerings).length > 1;
  function open() {
    rememberTeacher(elective.id, teacher);
    onOpen(elective.id);
  }
  return (
    <View testID="elective-row">
      <Card
        edge={cautionsOf(summary).length > 0 ? 'danger' : edgeFor(fit)}
        selected={selected}
        style={styles.card}
        onPress={open}
      >
        <Column gap="xxs">
          <Row gap="xxs" align="baseline" wrap style={styles.besideBookmark}>
            <AppText variant="subheading" numberOfLines={2} style={styles.name}>
              {elective.name}
            </AppText>
            {Boolean(elective.altName) && (
              <AppText variant="caption" color="muted" numberOfLines={1} style={styles.altName}>
                {elective.altName}
              </AppText>
            )}
          </Row>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {joinFacts(
              !elective.altName && elective.code,
              formatCredit(t, elective),
              formatAssessment(t, elective, summary),
              formatSome(t, teachers, 'people'),
            )}
          </AppText>
        </Column>
        {isRated && (
          <Row gap="md" align="flex-end">
            {AVERAGES.map((name) => (
              <Score key={name} name={name} summary={summary}>
                <AppText variant="small" color="muted">
                  {t(`electives.average.${name}`)}
                </AppText>
              </Score>
            ))}
          </Row>
        )}
        <Row gap="xs" wrap style={styles.badges}>
          {elective.archived ? (
            <Badge icon="archive" label={t('electives.archived')} />
          ) : (
            <FitBadge fit={fit} when={offering && formatWhen(t, offering)} />
          )}
          <Cautions summary={summary} />
          {hasFewReviews(summary) && <Badge label={t('electives.fewReviews')} />}
          <AppText variant="caption" color="muted" style={styles.count}>
            {t(isPooled ? 'electives.reviewsOfAll' : 'electives.reviewCount', { count: summary.reviewCount })}
          </AppText>
        </Row>
      </Card>
      <View style={styles.corner}>
        <ShortlistButton electiveId={elective.id} name={elective.name} />
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ space }) => ({
  card: { paddingVertical: space.md },
  name: { flexShrink: 1, marginRight: space.xs + space.xxs },
  // With less room than this beside the name, the other name takes a line of its own.
  altName: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  besideBookmark: { marginRight: space.xl + space.xs },
  badges: { marginTop: space.xs },
  count: { marginLeft: 'auto' },
  corner: { position: 'absolute', top: space.xxs, right: space.xxs },
}));
