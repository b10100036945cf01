import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { themedStyles } from '@/context/theme';
import { leadersOf, MAX_COMPARED } from '@/domain/electives/comparison';
import { currentOfferings, peopleOf } from '@/domain/electives/offerings';
import { hasFewReviews } from '@/domain/electives/ratings';
import { useIsWide } from '@/helpers/useIsWide';
import { useCatalogueElectives } from '@/services/catalogue/useCatalogue';
import { useFit } from '@/services/catalogue/useFit';
import { Cautions } from './Cautions';
import { FitBadge } from './FitBadge';
import { formatAssessment, formatCredit, formatSome, formatWhen } from './labels';
import { NothingHere } from './NothingHere';
import { openElective } from './routes';
import { AVERAGES, Score } from './Score';

// The other aspects are labelled as their filters are.
const OWN_LABELS = {
  avgOverall: 'filters.minOverall',
  avgGrading: 'filters.minGrading',
  avgWorkload: 'filters.maxWorkload',
  reviews: 'compare.reviews',
  teachers: 'compare.teachers',
};

/** Too long for a third of a phone's width at the usual size. */
const LONG_WORD = /[a-z]{11}/i;

const Fact = ({ text, ...props }) => (
  <AppText variant="caption" numberOfLines={4} {...props}>
    {text || '–'}
  </AppText>
);

/** A label across the card, over one cell for each course. */
function Aspect({ label, items, cell }) {
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <AppText variant="small" color="muted" aria-hidden>
        {label}
      </AppText>
      <Row gap="md" align="flex-start">
        {items.map((item, column) => (
          <Column key={item.elective.id} gap="xs" grow role="group" aria-label={item.elective.name}>
            {cell(item, column)}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** Two or three electives side by side. `ids` is their ids joined by commas. */
export function CompareScreen({ ids }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useCatalogueElectives(useMemo(() => [...new Set(ids.split(','))].slice(0, MAX_COMPARED), [ids]));
  const { checker } = useFit();
  const isWide = useIsWide();
  const title = t('electives.compare.title');

  if (items.length < 2) {
    return (
      <Screen title={title}>
        <NothingHere icon="git-compare-outline" title={t('electives.compare.needsTwo')} />
      </Screen>
    );
  }

  const leaders = leadersOf(items.map(({ summary }) => summary));
  const aspect = (name, cell) => (
    <Aspect key={name} label={t(`electives.${OWN_LABELS[name] ?? `filters.${name}`}`)} items={items} cell={cell} />
  );
  const fact = (name, textOf) => items.some(textOf) && aspect(name, (item) => <Fact text={textOf(item)} />);
  const isTight =
    !isWide && items.length === MAX_COMPARED && items.some(({ elective }) => LONG_WORD.test(elective.name));
  const names = (
    <Row gap="md" align="stretch" style={styles.names}>
      {items.map(({ elective }) => (
        <Touchable key={elective.id} style={styles.name} onPress={() => openElective(elective.id)}>
          <AppText variant={isTight ? 'small' : 'label'} color="primary" numberOfLines={3}>
            {elective.name}
          </AppText>
          <AppText variant="small" color="muted" numberOfLines={1}>
            {elective.code}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );

  return (
    <Screen title={title} below={names}>
      <Card style={styles.card}>
        {AVERAGES.map((name) =>
          aspect(name, ({ summary }, column) => (
            <Row>
              <Score name={name} summary={summary}>
                {leaders[name][column] && (
                  <View role="img" aria-label={t('electives.compare.best')}>
                    <Icon name="trophy" size="iconSmall" color="primary" />
                  </View>
                )}
              </Score>
            </Row>
          )),
        )}
        {aspect('reviews', ({ summary }) => (
          <>
            <Fact text={t('electives.reviewCount', { count: summary.reviewCount })} />
            {hasFewReviews(summary) && <Fact color="warning" text={t('electives.fewReviews')} />}
            <Cautions summary={summary} />
          </>
        ))}
      </Card>
      <Card style={styles.card}>
        {checker &&
          aspect('timetable', ({ elective }) => {
            const { fit, offering } = checker.placeOf(elective);
            return (
              <>
                <FitBadge fit={fit} />
                {offering && <Fact text={formatWhen(t, offering)} />}
              </>
            );
          })}
        {fact('assessment', ({ elective, summary }) => formatAssessment(t, elective, summary))}
        {fact('credit', ({ elective }) => formatCredit(t, elective))}
        {fact('teachers', ({ elective }) =>
          formatSome(t, peopleOf(currentOfferings(elective, checker?.termKey)), 'people'),
        )}
        {fact('category', ({ elective }) => elective.category)}
        {fact('department', ({ elective }) => elective.department)}
      </Card>
    </Screen>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  // Padded as the page and its cards are together, so that each name stands over its column.
  names: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg + space.md,
    paddingBottom: space.sm,
  },
  name: { flex: 1, minHeight: size.touch },
  card: { gap: space.lg, paddingHorizontal: space.md },
}));
