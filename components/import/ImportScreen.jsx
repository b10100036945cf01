import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { canOpenPortal } from '@/components/portal/canOpenPortal';
import { PortalSignIn } from '@/components/portal/PortalSignIn';
import { nearestSemester } from '@/domain/timetable/semester';
import { useCampus } from '@/services/campus/campusStore';
import { useToday } from '@/services/campus/now';
import { useSemesters } from '@/services/timetable/timetableStore';
import { ImportFailure } from './ImportFailure';
import { ImportPreview } from './ImportPreview';
import { SavedPage } from './SavedPage';
import { UndoImportButton } from './UndoImportButton';

function causeOf({ kind, signIn, unread }) {
  if (kind === 'empty') return 'empty';
  if (signIn) return 'signIn';
  return unread.length > 0 ? 'unread' : 'notATimetable';
}

export function ImportScreen({ semesterId }) {
  const { t } = useTranslation();
  const semesters = useSemesters();
  const today = useToday();
  const hasPortal = canOpenPortal(useCampus());
  const [wantsPortal, setWantsPortal] = useState(true);
  const [pasted, setPasted] = useState('');
  const [outcome, setOutcome] = useState(null);
  const semester = semesters.find(({ id }) => id === semesterId) ?? nearestSemester(semesters, today);
  if (!semester) return <Redirect href="/semester?then=import" />;

  const onFail = (cause, unread = []) => setOutcome({ cause, unread });
  const onRead = (result) =>
    result.kind === 'timetable' ? setOutcome({ result }) : onFail(t(`import.cause.${causeOf(result)}`), result.unread);
  const startOver = () => setOutcome(null);

  if (outcome?.result) return <ImportPreview result={outcome.result} opened={semester} />;
  if (outcome) return <ImportFailure {...outcome} semester={semester} onRetry={startOver} />;

  const inPortal = hasPortal && wantsPortal;
  const otherWay = hasPortal && (
    <Button
      kind="text"
      compact
      label={t(inPortal ? 'import.useSavedPage' : 'import.usePortal')}
      onPress={() => setWantsPortal(!inPortal)}
    />
  );
  return (
    <Screen title={t('import.title')} actions={otherWay} below={<UndoImportButton />} scroll={!inPortal}>
      {inPortal ? (
        <PortalSignIn onRead={onRead} onFail={onFail} />
      ) : (
        <SavedPage pasted={pasted} onPaste={setPasted} onRead={onRead} onFail={onFail} />
      )}
    </Screen>
  );
}
