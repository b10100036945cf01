import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useConfirm } from '@/components/common/useConfirm';
import { MAX_ITEMS } from '@/domain/planner/limits';
import { getToday } from '@/services/campus/now';
import { deleteItemsBefore, hasRoomFor } from '@/services/planner/planStore';

/** Gives `[findRoom, question]`. `findRoom(count)` tells whether new items fit, offering to clear past ones if not. */
export function useRoom() {
  const { t } = useTranslation();
  const [confirm, question] = useConfirm();

  async function findRoom(count) {
    if (hasRoomFor(count)) return true;
    if (!(await confirm(t('planner.full', { returnObjects: true, limit: MAX_ITEMS })))) return false;
    deleteItemsBefore(getToday());
    if (!hasRoomFor(count)) toast.error(t('planner.stillFull', { limit: MAX_ITEMS }));
    return hasRoomFor(count);
  }

  return [findRoom, question];
}
