import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { space } from '@/constants/tokens';
import { Button } from './Button';

const SHOWN_MS = 6000;
const ONE_ROW = {
  toast: { paddingVertical: space.xs, paddingRight: space.sm },
  textContainer: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
};

function UndoButton({ onPress }) {
  const { t } = useTranslation();
  return <Button kind="text" compact label={t('common.undo')} onPress={onPress} />;
}

/** Says that something was done, and offers once to take it back. */
export function toastWithUndo(message, undo) {
  const undoAndClose = () => {
    undo();
    toast.dismiss(id);
  };
  const id = toast.success(message, {
    action: <UndoButton onPress={undoAndClose} />,
    styles: ONE_ROW,
    duration: SHOWN_MS,
  });
}
