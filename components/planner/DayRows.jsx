import { Column } from '@/components/common/Stack';
import { ClassCard } from '@/components/timetable/ClassCard';
import { ShiftNotes } from '@/components/timetable/ShiftNotes';
import { dayPlan } from '@/domain/planner/dayPlan';
import { useChosenDay } from '@/services/planner/chosenDay';
import { usePlanItems } from '@/services/planner/planStore';
import { useCalendar } from '@/services/timetable/calendar';
import { FreeSlot } from './FreeSlot';
import { PlanItemCard } from './PlanItemCard';

/** The chosen day's classes, free slots and items in clock order. */
export function DayRows({ onAdd, onOpen }) {
  const date = useChosenDay();
  const rows = dayPlan(useCalendar(), usePlanItems(), date);
  const draw = {
    class: ({ lesson }, key) => <ClassCard key={key} lesson={lesson} />,
    slot: (slot, key) => <FreeSlot key={key} slot={slot} onAdd={() => onAdd(slot)} onOpen={onOpen} />,
    item: ({ item, overlapsClass }, key) => <PlanItemCard key={key} {...{ item, overlapsClass, onOpen }} />,
  };
  // Numbered within their kind, so that the next day reuses this one's views.
  const counts = { class: 0, slot: 0, item: 0 };
  return (
    <Column>
      <ShiftNotes dates={[date]} />
      {rows.map((row) => draw[row.kind](row, row.kind + counts[row.kind]++))}
    </Column>
  );
}
