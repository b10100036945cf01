import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { themedStyles, useTheme } from '@/context/theme';
import { activeFilters, isQuickFilterOn, QUICK_FILTERS } from '@/domain/electives/filters';
import { setFilter, useChoices } from '@/services/catalogue/choices';
import { formatFilter, quickFilterFor } from './labels';

/** The one-tap chips, then a removable chip for every other active filter. */
export function FilterChips() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { size } = useTheme();
  const filters = useChoices((choices) => choices.filters);
  // A phone on its side has no height to spare, so there all chips share one scrolling line.
  const isLow = useWindowDimensions().height < size.sheet;

  const quickChips = Object.entries(QUICK_FILTERS).map(([key, filter]) => {
    const isOn = isQuickFilterOn(filters, filter);
    const toggle = () => setFilter(filter.name, isOn ? undefined : filter.value);
    return <Chip key={key} dense label={t(`electives.quick.${key}`)} selected={isOn} onPress={toggle} />;
  });
  const otherChips = activeFilters(filters)
    .filter((name) => !quickFilterFor(filters, name))
    .map((name) => (
      <Chip
        key={name}
        role="button"
        selected
        trailingIcon="close"
        label={formatFilter(t, filters, name)}
        aria-label={t('electives.removeFilter', { filter: formatFilter(t, filters, name) })}
        onPress={() => setFilter(name, undefined)}
      />
    ));
  const scrolling = isLow ? [...otherChips, ...quickChips] : otherChips;

  return (
    <View role="group" aria-label={t('electives.filters.title')} style={styles.chips}>
      {!isLow && <View style={[styles.line, styles.wrapping]}>{quickChips}</View>}
      {scrolling.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.line}
        >
          {scrolling}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  chips: { paddingVertical: space.xs },
  line: { flexDirection: 'row', columnGap: space.xs + space.xxs, paddingHorizontal: space.lg },
  wrapping: { flexWrap: 'wrap' },
}));
