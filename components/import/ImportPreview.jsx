import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SplitView } from '@/components/common/SplitView';
import { toastWithUndo } from '@/components/common/toastWithUndo';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { openTimetable } from '@/components/timetable/links';
import { countCourses, importedEntries } from '@/domain/import/courses';
import { useIsWide } from '@/helpers/useIsWide';
import { confirmImport, undoLastImport } from '@/services/timetable/importActions';
import { PreviewGrid } from './PreviewGrid';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { useImportPlan } from './useImportPlan';

export function ImportPreview({ result, opened, onOtherTerm }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [wantsGrid, setWantsGrid] = useState(false);
  const [refusals, setRefusals] = useState(0);
  // A second tap while the screen slides away would leave nothing to undo.
  const [isConfirmed, setConfirmed] = useState(false);
  const plan = useImportPlan(result, opened);
  // Getting back here would take another sign-in.
  const { question, allowLeaving } = useDiscardGuard(true, 'import.leave');
  const count = countCourses(importedEntries(plan.after));
  const { lacksMonday } = plan;

  function confirm() {
    if (lacksMonday) {
      setRefusals(refusals + 1);
      return setWantsGrid(false);
    }
    setConfirmed(true);
    allowLeaving();
    confirmImport(plan.before, plan.after);
    openTimetable(plan.after.id);
    toastWithUndo(t('import.done', { count }), undoLastImport);
  }

  const summary = <PreviewSummary plan={plan} result={result} onOtherTerm={onOtherTerm} />;
  // A refusal starts the list afresh at its top, where the missing date is asked for.
  const list = <PreviewList key={refusals} plan={plan} summary={summary} />;
  const grid = <PreviewGrid semester={plan.after} />;
  const obstacle = count === 0 ? 'import.nothingChosen' : refusals > 0 && lacksMonday && 'import.mondayNeeded';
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
          <Button label={t('import.confirm')} disabled={count === 0 || isConfirmed} onPress={confirm} />
        </>
      }
    >
      <SplitView list={wantsGrid && !isWide ? grid : list} detail={grid} />
      {question}
    </Screen>
  );
}
