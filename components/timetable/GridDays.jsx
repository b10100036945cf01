import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { themedStyles } from '@/context/theme';
import { shiftsOn } from '@/domain/timetable/classesOn';
import { dayOfMonth, formatDay, joinFacts, monthName, shortWeekday } from '@/helpers/format';
import { useToday } from '@/services/campus/now';

/** The grid's top row: the month, then each day with its date. Today is filled and a make-up day is tinted. */
export function GridDays({ columns, widths, shifts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.row}>
      <AppText variant="small" color="muted" centered maxFontSizeMultiplier={1} style={styles.month}>
        {monthName(t, columns[0].date)}
      </AppText>
      {columns.map(({ weekday, date }, index) => {
        const isToday = date === today;
        const isShifted = shiftsOn(shifts, date).length > 0;
        const color = isToday ? 'onPrimary' : isShifted ? 'warning' : undefined;
        return (
          <View key={weekday} style={widths[index]}>
            <View
              accessible
              role="group"
              aria-label={joinFacts(formatDay(t, date), isToday && t('common.today'))}
              style={[styles.day, isShifted && styles.shifted, isToday && styles.today]}
            >
              <AppText variant="small" color={color ?? 'muted'} numberOfLines={1} maxFontSizeMultiplier={1}>
                {shortWeekday(t, weekday)}
              </AppText>
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
                {dayOfMonth(date)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, paddingRight: space.xxs },
  month: { width: size.gridGutter },
  day: { alignItems: 'center', marginHorizontal: space.hair, paddingVertical: space.xxs, borderRadius: radius.xs },
  shifted: { backgroundColor: tones.warning.soft },
  today: { backgroundColor: colors.primary },
}));
