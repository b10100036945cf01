import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useAccount } from '@/context/AccountProvider';
import { byStart } from '@/domain/timetable/semester';
import { useOwnShares } from '@/services/sharing/shares';
import { useSemesters } from '@/services/timetable/timetableStore';
import { ShareCard } from './ShareCard';
import { SyncNotice } from './SyncNotice';

function ShareCards() {
  const { t } = useTranslation();
  const semesters = byStart(useSemesters()).reverse();
  const shares = useOwnShares();
  const codeOf = (semester) => shares.find(({ semesterId }) => semesterId === semester.id)?.code;
  const shownCodes = semesters.map(codeOf);
  return (
    <>
      <SyncNotice />
      {semesters.length === 0 && (
        <EmptyState
          icon="grid-outline"
          title={t('sharing.share.nothing')}
          action={{ label: t('timetable.semester.list'), onPress: () => router.push('/semesters') }}
        />
      )}
      {semesters.map((semester) => (
        <ShareCard key={semester.id} semester={semester} code={codeOf(semester)} />
      ))}
      {shares
        .filter(({ code }) => !shownCodes.includes(code))
        .map(({ code, semesterId }) => (
          <ShareCard key={code} code={code} semester={semesters.find(({ id }) => id === semesterId)} />
        ))}
    </>
  );
}

export function ShareScreen() {
  const { t } = useTranslation();
  const { ready, user } = useAccount();
  return (
    <Screen title={t('sharing.share.title')}>
      <AppText color="muted">{t('sharing.share.explanation')}</AppText>
      {user ? <ShareCards /> : ready && <SignInPrompt message={t('sharing.share.signIn')} />}
    </Screen>
  );
}
