import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { themedStyles } from '@/context/theme';
import { range } from '@/domain/timetable/numbers';
import { MAX_GRID_TEXT_SCALE } from './ClassBlock';

// An overlay may use periods that this semester has no bells for.
const bellText = (bell) => bell && `${bell.start}\n${bell.end}`;

/** The grid's ruled rows, each with its period's number and times. */
export const PeriodRows = memo(function PeriodRows({ count, bells, rowHeight }) {
  const styles = useStyles();
  return range(1, count).map((period) => (
    <View key={period} style={[styles.row, { height: rowHeight }]}>
      <View style={styles.gutter}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}>
          {period}
        </AppText>
        <AppText variant="tiny" color="muted" centered maxFontSizeMultiplier={1}>
          {bellText(bells[period - 1])}
        </AppText>
      </View>
    </View>
  ));
});

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: { borderTopWidth: space.hair, borderTopColor: colors.fill },
  gutter: { width: size.gridGutter, flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
