import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconLine } from '@/components/common/IconLine';
import { Section } from '@/components/common/Section';
import { Column, Row } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { tasksOn } from '@/domain/planner/plan';
import { formatMoment } from '@/helpers/format';
import { useChosenDay } from '@/services/planner/chosenDay';
import { deleteTask, usePlan } from '@/services/planner/planStore';

/** The split tasks that matter on the chosen day, with how far each has come. */
export function TaskList() {
  const { t } = useTranslation();
  const tasks = tasksOn(usePlan(), useChosenDay());
  const [confirm, question] = useConfirm();

  async function remove({ id, title, chunkCount }) {
    const text = t('planner.task.deleteText', { title, count: chunkCount });
    if (await confirm({ title: t('planner.task.deleteQuestion'), text, action: t('common.delete') })) deleteTask(id);
  }

  if (tasks.length === 0) return null;
  return (
    <Section title={t('planner.task.heading')}>
      {tasks.map((task) => (
        <Card key={task.id} edge={task.state === 'done' ? 'success' : 'primary'}>
          <Row>
            <Column gap="xs" grow>
              <AppText variant="subheading">{task.title}</AppText>
              <IconLine
                icon="hourglass-outline"
                text={t('planner.task.due', { moment: formatMoment(t, task.deadline) })}
              />
              <IconLine
                icon="checkmark-done-outline"
                color={task.state === 'done' ? 'success' : 'muted'}
                text={t(`planner.task.${task.state}`, { done: task.doneCount, count: task.chunkCount })}
              />
            </Column>
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('planner.task.delete', { title: task.title })}
              onPress={() => remove(task)}
            />
          </Row>
        </Card>
      ))}
      {question}
    </Section>
  );
}
