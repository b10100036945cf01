import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Banner } from '@/components/common/Banner';
import { useConfirm } from '@/components/common/useConfirm';
import { openTimetable } from '@/components/timetable/links';
import { space } from '@/constants/tokens';
import { undoLastImport } from '@/services/timetable/importActions';
import { useSemester, useTimetable } from '@/services/timetable/timetableStore';

export function LastImportBanner() {
  const { t } = useTranslation();
  const [confirm, question] = useConfirm();
  const semester = useSemester(useTimetable(({ lastImport }) => lastImport?.before.id));
  if (!semester) return null;

  async function askToUndo() {
    if (
      !(await confirm({ title: t('import.undo.title'), text: t('import.undo.text'), action: t('import.undo.action') }))
    )
      return;
    openTimetable(semester.id);
    undoLastImport();
    toast.success(t('import.undo.done'));
  }

  return (
    <>
      <Banner
        tone="neutral"
        icon="time-outline"
        text={t('import.undo.last', { name: semester.name })}
        action={{ label: t('common.undo'), onPress: askToUndo }}
        style={{ marginHorizontal: space.sm, marginBottom: space.sm }}
      />
      {question}
    </>
  );
}
