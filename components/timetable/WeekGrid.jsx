import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { size } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { weekColumns } from '@/domain/timetable/weekColumns';
import { useIsWide } from '@/helpers/useIsWide';
import { useShifts } from '@/services/timetable/shiftStore';
import { ClassBlock, MAX_GRID_TEXT_SCALE } from './ClassBlock';
import { GridDays } from './GridDays';
import { PeriodRows } from './PeriodRows';

const NO_OVERLAYS = [];
const SHARE_BY_LANES = [1, 1.45, 1.9];

// An empty weekend gives up width, so that four Chinese characters fit on a line at 360 points.
function widthShare({ weekday, blocks }) {
  if (blocks.length === 0 && weekday > 5) return 0.58;
  return SHARE_BY_LANES.findLast((_, extra) => blocks.some(({ laneCount }) => laneCount > extra)) ?? 1;
}

/**
 * One week of a semester. `overlays` are `{ semester, tone }`, drawn beside its own classes.
 * It scrolls under its row of days, from `focusPeriod` and with `children` at its foot, unless `scroll` is false.
 */
export function WeekGrid({
  semester,
  week,
  overlays = NO_OVERLAYS,
  scroll = true,
  focusPeriod = 1,
  onPressClass,
  onAddAt,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const shifts = useShifts((state) => state.shifts);
  const rowHeight = size.gridRow * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_GRID_TEXT_SCALE);
  const { columns, periodCount } = useMemo(
    () => weekColumns({ semester, week, shifts, overlays }),
    [semester, week, shifts, overlays],
  );
  const widths = columns.map((column) => ({ flex: widthShare(column), minWidth: size.gridDay }));
  const periodAt = (y) => Math.min(Math.floor(y / rowHeight) + 1, semester.bells.length);
  const rows = useRef(null);
  const Rows = scroll ? ScrollView : View;
  const showFocus = () => rows.current.scrollTo({ y: (focusPeriod - 2) * rowHeight, animated: false });

  return (
    <>
      <GridDays columns={columns} widths={widths} shifts={shifts} />
      <Rows
        ref={rows}
        onContentSizeChange={scroll && focusPeriod > 2 ? showFocus : undefined}
        tabIndex={scroll ? 0 : undefined}
        role="group"
        aria-label={t('timetable.grid')}
      >
        <View>
          <PeriodRows count={periodCount} bells={semester.bells} rowHeight={rowHeight} />
          <View style={styles.columns}>
            {columns.map(({ weekday, blocks }, index) => (
              <View key={weekday} testID={`day-${weekday}`} style={widths[index]}>
                {onAddAt && (
                  <Pressable
                    aria-hidden
                    tabIndex={-1}
                    style={styles.emptyCells}
                    onLongPress={({ nativeEvent }) => onAddAt({ weekday, period: periodAt(nativeEvent.locationY) })}
                  />
                )}
                {/* Nothing here names the date, so a class that also meets next week is not drawn again. */}
                {blocks.map(({ date: _date, ...block }) => (
                  <ClassBlock
                    key={`${block.session.startPeriod} ${block.lane}`}
                    {...block}
                    rowHeight={rowHeight}
                    roomy={isWide && scroll}
                    onPress={onPressClass}
                  />
                ))}
              </View>
            ))}
          </View>
        </View>
        {children}
      </Rows>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  columns: { position: 'absolute', top: 0, bottom: 0, left: size.gridGutter, right: space.xxs, flexDirection: 'row' },
  emptyCells: { flex: 1 },
}));
