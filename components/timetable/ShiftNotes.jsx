import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { shiftsOn } from '@/domain/timetable/classesOn';
import { formatDay } from '@/helpers/format';
import { useShifts } from '@/services/timetable/shiftStore';

/** A banner for each make-up day that touches one of `dates`. */
export function ShiftNotes({ dates, style }) {
  const { t } = useTranslation();
  const shifts = useShifts((state) => state.shifts);
  return [...new Set(dates.flatMap((date) => shiftsOn(shifts, date)))].map(({ id, fromDate, toDate, note }) => (
    <Banner
      key={id}
      icon="swap-horizontal"
      title={t(toDate ? 'timetable.shift.moved' : 'timetable.shift.off', {
        from: formatDay(t, fromDate),
        to: toDate && formatDay(t, toDate),
      })}
      text={note}
      style={style}
    />
  ));
}
