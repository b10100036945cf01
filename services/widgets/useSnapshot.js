import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCampus } from '@/services/campus/campusStore';
import { useToday } from '@/services/campus/now';
import { useSettings } from '@/services/settings';
import { useCalendar } from '@/services/timetable/calendar';
import { buildSnapshot } from './buildSnapshot';

/** The widgets' snapshot. It is a new one after each edit, each make-up day and each midnight. */
export function useSnapshot() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const today = useToday();
  const { timeZone } = useCampus();
  const colourBlind = useSettings((settings) => settings.colourBlind);
  return useMemo(
    () => buildSnapshot({ calendar, today, timeZone, colourBlind, t }),
    [calendar, today, timeZone, colourBlind, t],
  );
}
