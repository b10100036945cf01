import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { themedStyles, useTheme } from '@/context/theme';
import { itemsOn } from '@/domain/planner/dayPlan';
import { classSpan, itemSpan, overlap, PLANNING_HOURS } from '@/domain/planner/spans';
import { openHours } from '@/domain/planner/splitTask';
import { datePart } from '@/domain/time/clock';
import { classesOn } from '@/domain/timetable/classesOn';
import { useNow } from '@/services/campus/now';
import { usePlanItems } from '@/services/planner/planStore';
import { useCalendar } from '@/services/timetable/calendar';
import { placeOf } from './boardScale';

/** What stands in a chunk's way on one date: the past, the deadline, classes and items. */
export function BoardDay({ date, deadline }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const open = openHours(date, useNow(), deadline);
  const blocks = [
    { ...PLANNING_HOURS, to: open.from },
    { ...PLANNING_HOURS, from: open.to, label: date >= datePart(deadline) && t('planner.refusal.pastDeadline') },
    ...classesOn(useCalendar(), date).map(({ session, ...times }) => ({
      ...classSpan(times),
      label: session.name,
      tone: session.type,
    })),
    ...itemsOn(usePlanItems(), date).map((item) => ({ ...itemSpan(item), label: item.title, tone: 'shared' })),
  ].filter((block) => overlap(block, PLANNING_HOURS));
  return (
    <View style={styles.day}>
      {blocks.map(({ label, tone, ...span }, index) => (
        <View
          key={index}
          style={[placeOf(span), styles.block, tone && styles.busy, { backgroundColor: tones[tone ?? 'neutral'].soft }]}
        >
          {label && (
            <AppText variant="small" color={tone ?? 'neutral'}>
              {label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  day: { flex: 1, borderLeftWidth: space.hair, borderColor: colors.border },
  block: { left: 0, right: 0, paddingHorizontal: space.xs, paddingTop: space.xxs, overflow: 'hidden' },
  busy: { left: space.xxs, right: space.xxs, borderRadius: radius.xs },
}));
