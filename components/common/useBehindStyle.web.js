import { useIsFocused } from '@react-navigation/native';
import { useIsDrawn } from '@/helpers/useIsDrawn';

const UNSEEN = { visibility: 'hidden' };
const PUT_AWAY = { contentVisibility: 'hidden' };

/**
 * A tab that is not in front stays in the document, where the keyboard could still reach it.
 * One that is drawn ahead gets a frame to be laid out first, and keeps that layout while it is put away.
 */
export function useBehindStyle() {
  const hidden = useIsDrawn() ? PUT_AWAY : UNSEEN;
  return useIsFocused() ? null : hidden;
}
