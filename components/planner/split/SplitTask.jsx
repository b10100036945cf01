import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { splitTask } from '@/domain/planner/splitTask';
import { splitTaskSchema } from '@/domain/schemas/planner';
import { datePart } from '@/domain/time/clock';
import { plusDays } from '@/domain/time/dates';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { useNow } from '@/services/campus/now';
import { acceptProposal, getSchedule } from '@/services/planner/planStore';
import { useRoom } from '../useRoom';
import { Proposal } from './Proposal';
import { TaskFields } from './TaskFields';

const blankTask = (now) => ({
  title: '',
  date: plusDays(now, 7),
  time: '22:00',
  totalMin: null,
  chunkMin: 60,
  reminderMin: null,
});

/** Takes a task, proposes its chunks, and creates nothing until they are accepted. */
export function SplitTask() {
  const { t } = useTranslation();
  const now = useNow();
  const form = useSchemaForm(splitTaskSchema(now), blankTask(now));
  const guard = useDiscardGuard(form.formState.isDirty);
  const [findRoom, roomQuestion] = useRoom();
  const [proposal, setProposal] = useState(null);
  const [shortfallMin, setShortfallMin] = useState(0);
  const [isAccepting, setAccepting] = useState(false);

  useEffect(() => form.watch(() => setShortfallMin(0)).unsubscribe, [form]);

  function propose(task) {
    const result = splitTask(getSchedule(), task);
    setShortfallMin(result.shortfallMin);
    if (result.shortfallMin === 0) setProposal({ ...task, chunks: result.chunks });
  }

  async function accept() {
    setAccepting(true);
    if (!(await findRoom(proposal.chunks.length))) return setAccepting(false);
    acceptProposal(proposal);
    guard.allowLeaving();
    router.dismissTo({ pathname: '/planner', params: { date: datePart(proposal.chunks[0].start) } });
  }

  const footer = proposal ? (
    <Row>
      <Button kind="soft" label={t('planner.split.change')} onPress={() => setProposal(null)} />
      <Button label={t('planner.split.accept')} disabled={isAccepting} style={GROW} onPress={accept} />
    </Row>
  ) : (
    <>
      {shortfallMin > 0 && (
        <Banner
          tone="danger"
          title={t('planner.split.shortfall', { count: shortfallMin })}
          text={t('planner.split.shortfallAdvice')}
        />
      )}
      <Button label={t('planner.split.propose')} onPress={form.handleSubmit(propose)} />
    </>
  );
  return (
    <Screen title={t('planner.split.title')} footer={footer} scroll={!proposal}>
      {proposal ? (
        <Proposal proposal={proposal} onChange={(chunks) => setProposal({ ...proposal, chunks })} />
      ) : (
        <TaskFields form={form} today={datePart(now)} />
      )}
      {guard.question}
      {roomQuestion}
    </Screen>
  );
}

const GROW = { flex: 1 };
