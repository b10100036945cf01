import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { canOpenPortal } from '@/components/portal/canOpenPortal';
import { PortalSignIn } from '@/components/portal/PortalSignIn';
import { useKeyboardShown } from '@/components/portal/useKeyboardShown';
import { nearestSemester } from '@/domain/timetable/semester';
import { useCampus } from '@/services/campus/campusStore';
import { useToday } from '@/services/campus/now';
import { useSemesters } from '@/services/timetable/timetableStore';
import { ImportFailure } from './ImportFailure';
import { ImportPreview } from './ImportPreview';
import { LastImportBanner } from './LastImportBanner';
import { SavedPage } from './SavedPage';

function problemWith({ kind, signIn, unread }) {
  if (kind === 'empty') return 'empty';
  if (signIn) return 'signInPage';
  return unread.length > 0 ? 'unread' : 'notInFile';
}

export function ImportScreen({ semesterId }) {
  const { t } = useTranslation();
  const semesters = useSemesters();
  const today = useToday();
  const hasPortal = canOpenPortal(useCampus());
  const isTyping = useKeyboardShown();
  const [wantsPortal, setWantsPortal] = useState(true);
  const [byHand, setByHand] = useState(false);
  const [pasted, setPasted] = useState('');
  const [outcome, setOutcome] = useState(null);
  const semester = semesters.find(({ id }) => id === semesterId) ?? nearestSemester(semesters, today);
  if (!semester) return <Redirect href="/semester?then=import" />;

  const inPortal = hasPortal && wantsPortal;
  const onFail = (problem, unread = []) => setOutcome({ problem, unread });
  const onRead = (result) =>
    result.kind === 'timetable' ? setOutcome({ result }) : onFail(problemWith(result), result.unread);

  function switchWay() {
    setOutcome(null);
    setWantsPortal(!inPortal);
  }

  function pickTerm() {
    setOutcome(null);
    setByHand(true);
  }

  const otherWay = hasPortal && (
    <Button kind="text" compact label={t(inPortal ? 'import.useSavedPage' : 'import.usePortal')} onPress={switchWay} />
  );

  if (outcome?.result)
    return <ImportPreview result={outcome.result} opened={semester} onOtherTerm={inPortal ? pickTerm : undefined} />;
  if (outcome)
    return <ImportFailure {...outcome} semester={semester} actions={otherWay} onRetry={() => setOutcome(null)} />;
  return (
    <Screen title={t('import.title')} actions={otherWay} below={!isTyping && <LastImportBanner />} scroll={!inPortal}>
      {inPortal ? (
        <PortalSignIn byHand={byHand} onByHand={setByHand} onRead={onRead} onFail={onFail} />
      ) : (
        <SavedPage pasted={pasted} onPaste={setPasted} onRead={onRead} onFail={onFail} />
      )}
    </Screen>
  );
}
