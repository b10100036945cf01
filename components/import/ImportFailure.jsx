import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { openSessionEditor, openTimetable } from '@/components/timetable/links';
import { UnreadEntries } from './UnreadEntries';

export function ImportFailure({ problem, unread, semester, actions, onRetry }) {
  const { t } = useTranslation();

  function addManually() {
    openTimetable(semester.id);
    openSessionEditor(semester);
  }

  return (
    <Screen
      title={t('import.title')}
      actions={actions}
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button kind="outlined" label={t('import.addManually')} onPress={addManually} />
        </>
      }
    >
      <EmptyState icon="alert-circle-outline" title={t('import.failed')} text={t(`import.problem.${problem}`)}>
        <AppText variant="caption" color="muted" centered>
          {t('import.nothingChanged')}
        </AppText>
      </EmptyState>
      <UnreadEntries unread={unread} />
    </Screen>
  );
}
