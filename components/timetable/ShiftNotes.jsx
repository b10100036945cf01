import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { shiftsOn } from '@/domain/timetable/classesOn';
import { useShifts } from '@/services/timetable/shiftStore';
import { describeShift, joinDaysOff } from './describeShift';

/** The make-up days that touch `dates`, in one banner: a holiday week must leave room for the grid. */
export function ShiftNotes({ dates, style }) {
  const { t } = useTranslation();
  const shifts = useShifts((state) => state.shifts);
  const touching = [...new Set(dates.flatMap((date) => shiftsOn(shifts, date)))];
  if (touching.length === 0) return null;
  const sentences = joinDaysOff(touching).map((shift) => describeShift(t, shift));
  const notes = new Set(touching.map(({ note }) => note).filter(Boolean));
  return <Banner icon="swap-horizontal" title={sentences.join('\n')} text={[...notes].join('\n')} style={style} />;
}
