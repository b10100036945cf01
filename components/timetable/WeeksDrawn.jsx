import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { themedStyles, useTheme } from '@/context/theme';
import { range } from '@/domain/timetable/numbers';
import { weekIndex } from '@/domain/timetable/semester';
import { useToday } from '@/services/campus/now';

const PER_ROW = 10;

/** Every week of the semester, with an entry's own filled and this week ringed. The words are given beside it. */
export function WeeksDrawn({ semester, entry }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const thisWeek = weekIndex(semester, useToday());
  return (
    <View aria-hidden style={styles.weeks}>
      {range(1, semester.weekCount).map((week) => {
        const meets = entry.weeks.includes(week);
        return (
          <View key={week} style={[styles.cell, week === thisWeek && styles.thisWeek]}>
            <View style={[styles.week, meets && { backgroundColor: colors[entry.type] }]}>
              <AppText variant="small" color={meets ? 'onPrimary' : 'muted'} centered maxFontSizeMultiplier={1.3}>
                {week}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  weeks: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: size.listPane },
  cell: {
    width: `${100 / PER_ROW}%`,
    padding: space.hair,
    borderWidth: space.hair,
    borderColor: colors.card,
    borderRadius: radius.sm,
  },
  thisWeek: { borderColor: colors.text },
  week: { paddingVertical: space.xs, borderRadius: radius.xs, backgroundColor: colors.fill },
}));
