import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconLine } from '@/components/common/IconLine';
import { Screen } from '@/components/common/Screen';
import { toastWithUndo } from '@/components/common/toastWithUndo';
import { WeekGrid } from '@/components/timetable/WeekGrid';
import { WeekSwitcher } from '@/components/timetable/WeekSwitcher';
import { sessionsFor, tellingWeek } from '@/domain/electives/offerings';
import { nearestWeek } from '@/domain/timetable/semester';
import { joinFacts } from '@/helpers/format';
import { goBack } from '@/helpers/goBack';
import { useToday } from '@/services/campus/now';
import { addedSessions, replaceSessions } from '@/services/catalogue/timetableOfferings';
import { useCatalogueElective } from '@/services/catalogue/useCatalogue';
import { useFitFor } from '@/services/catalogue/useFit';
import { formatClashes } from './labels';
import { NothingHere } from './NothingHere';

function Unavailable(state) {
  const { t } = useTranslation();
  return (
    <Screen title={t('electives.preview.title')}>
      <NothingHere icon="calendar-outline" title={t('electives.preview.gone')} {...state} />
    </Screen>
  );
}

function Decision({ elective, offering, sessions, semester, rest, clashes }) {
  const { t } = useTranslation();
  const added = addedSessions(semester, elective);
  // Sessions of this name that did not come from the catalogue were imported or typed, and must not be doubled.
  const isThereAlready = semester.sessions.length - rest.sessions.length > added.length;

  function change(into, message) {
    const undo = replaceSessions(semester, elective, offering, into);
    toastWithUndo(t(`electives.preview.${message}`), undo);
    goBack();
  }

  if (added[0]?.offeringId === offering.id) {
    return (
      <Button
        kind="outlined"
        tone="danger"
        label={t('electives.preview.remove')}
        onPress={() => change([], 'removed')}
      />
    );
  }
  if (isThereAlready) return <IconLine icon="information-circle-outline" text={t('electives.preview.alreadyThere')} />;
  const action = added.length > 0 ? 'switch' : clashes.length > 0 ? 'addAnyway' : 'add';
  return <Button icon="add" label={t(`electives.preview.${action}`)} onPress={() => change(sessions, 'added')} />;
}

function OnTheGrid({ elective, offering, sessions, fit: { semester, rest, checker } }) {
  const { t } = useTranslation();
  const today = useToday();
  const clashes = checker.clashesOf(offering);
  const [week, setWeek] = useState(() => tellingWeek(sessions, clashes, nearestWeek(semester, today)));
  const label = t('electives.preview.title');
  const overlays = useMemo(() => [{ semester: { ...rest, sessions }, tone: 'shared', label }], [rest, sessions, label]);
  const verdict =
    clashes.length > 0
      ? { icon: 'warning', color: 'warning', text: formatClashes(t, clashes) }
      : { icon: 'checkmark-circle', color: 'success', text: t('electives.preview.fits') };

  return (
    <Screen
      scroll={false}
      title={joinFacts(elective.name, offering.teacher)}
      below={<WeekSwitcher semester={semester} week={week} onChange={setWeek} />}
      footer={
        <>
          <IconLine {...verdict} />
          <Decision {...{ elective, offering, sessions, semester, rest, clashes }} />
        </>
      }
    >
      <WeekGrid semester={rest} week={week} overlays={overlays} focusPeriod={sessions[0].startPeriod} />
    </Screen>
  );
}

function Preview({ elective, offering }) {
  const { t } = useTranslation();
  const fit = useFitFor(elective);
  const { semester, checker } = fit;
  const placed = useMemo(() => semester && sessionsFor(elective, offering, semester), [elective, offering, semester]);
  if (!semester || checker.fitOfOffering(offering) === 'unknown') return <Unavailable />;
  if (!placed.obstacle)
    return <OnTheGrid elective={elective} offering={offering} sessions={placed.sessions} fit={fit} />;
  return (
    <Unavailable
      title={t(`electives.preview.obstacle.${placed.obstacle}`)}
      text={t('electives.preview.obstacle.text')}
      action={{
        label: t('electives.preview.obstacle.action'),
        onPress: () => router.push({ pathname: '/semester', params: { id: semester.id } }),
      }}
    />
  );
}

/** One offering drawn over the student's week, with the button that adds it. */
export function OfferingScreen({ electiveId, offeringId }) {
  const elective = useCatalogueElective(electiveId)?.elective;
  const offering = elective?.offerings.find(({ id }) => id === offeringId);
  return offering ? <Preview elective={elective} offering={offering} /> : <Unavailable />;
}
