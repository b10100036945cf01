import { Column } from '@/components/common/Stack';
import { ClassCard } from '@/components/timetable/ClassCard';
import { dayPlan } from '@/domain/planner/dayPlan';
import { usePlanItems } from '@/services/planner/planStore';
import { useCalendar } from '@/services/timetable/calendar';
import { FreeSlot } from './FreeSlot';
import { PlanItemCard } from './PlanItemCard';

/** A date's classes, free slots and items in clock order. */
export function DayRows({ date, onAdd, onOpen }) {
  const rows = dayPlan(useCalendar(), usePlanItems(), date);
  const draw = {
    class: ({ lesson }) => <ClassCard key={lesson.session.id} lesson={lesson} />,
    slot: (slot) => <FreeSlot key={slot.from} slot={slot} onAdd={() => onAdd(slot)} onOpen={onOpen} />,
    item: ({ item, overlapsClass }) => <PlanItemCard key={item.id} {...{ item, overlapsClass, onOpen }} />,
  };
  return <Column>{rows.map((row) => draw[row.kind](row))}</Column>;
}
