// The day that the Planner shows. It is not a route parameter, since changing one draws every navigator again.
import { create } from 'zustand';
import { isCalendarDate } from '@/domain/time/dates';
import { getToday, useToday } from '@/services/campus/now';

// Null stands for today, so that the Planner turns the day at midnight.
const useChosen = create(() => null);

export const chooseDay = (date) => useChosen.setState(isCalendarDate(date) && date !== getToday() ? date : null, true);

export const getChosenDay = () => useChosen.getState() ?? getToday();

export function useChosenDay() {
  const today = useToday();
  return useChosen() ?? today;
}
