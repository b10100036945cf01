import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SplitView } from '@/components/common/SplitView';
import { openTimetable } from '@/components/timetable/links';
import { useIsWide } from '@/helpers/useIsWide';
import { confirmImport, undoLastImport } from '@/services/timetable/importActions';
import { PreviewGrid } from './PreviewGrid';
import { PreviewList } from './PreviewList';
import { useImportPlan } from './useImportPlan';

export function ImportPreview({ result, opened }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [wantsGrid, setWantsGrid] = useState(false);
  const [hasTried, setTried] = useState(false);
  const plan = useImportPlan(result, opened);
  const count = plan.rows.filter((row) => !row.leftOut).length;
  const lacksMonday = plan.asksForMonday && !plan.chosenMonday;

  function confirm() {
    setTried(true);
    if (lacksMonday) return setWantsGrid(false);
    confirmImport(plan.before, plan.after);
    openTimetable(plan.after.id);
    const id = toast.success(t('import.done', { count }), {
      action: {
        label: t('common.undo'),
        onClick() {
          undoLastImport();
          toast.dismiss(id);
        },
      },
    });
  }

  const grid = <PreviewGrid semester={plan.after} />;
  const obstacle = count === 0 ? 'import.nothingChosen' : hasTried && lacksMonday && 'import.mondayNeeded';
  return (
    <Screen
      title={t('import.preview')}
      scroll={false}
      actions={
        !isWide && (
          <Button
            kind="soft"
            compact
            icon={wantsGrid ? 'list' : 'grid-outline'}
            label={t(wantsGrid ? 'import.showList' : 'import.showGrid')}
            onPress={() => setWantsGrid(!wantsGrid)}
          />
        )
      }
      footer={
        <>
          {obstacle && (
            <AppText variant="caption" color="danger" role="alert" centered>
              {t(obstacle)}
            </AppText>
          )}
          <Button label={t('import.confirm')} disabled={count === 0} onPress={confirm} />
        </>
      }
    >
      <SplitView list={wantsGrid && !isWide ? grid : <PreviewList plan={plan} result={result} />} detail={grid} />
    </Screen>
  );
}
