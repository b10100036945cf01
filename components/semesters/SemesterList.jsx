import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconLine } from '@/components/common/IconLine';
import { Screen } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { openTimetable } from '@/components/timetable/links';
import { byStart, semesterOn } from '@/domain/timetable/semester';
import { formatSemesterDates } from '@/helpers/format';
import { useToday } from '@/services/campus/now';
import { deleteSemester, useSemesters } from '@/services/timetable/timetableStore';

export function SemesterList() {
  const { t } = useTranslation();
  const semesters = useSemesters();
  const running = semesterOn(semesters, useToday());
  const [confirm, question] = useConfirm();

  async function askToDelete({ id, name }) {
    const words = { title: t('timetable.deleteNamed', { name }), text: t('timetable.semester.deleteText') };
    if (await confirm({ ...words, action: t('common.delete') })) deleteSemester(id);
  }

  return (
    <Screen
      title={t('timetable.semester.list')}
      footer={<Button icon="add" label={t('timetable.semester.add')} onPress={() => router.push('/semester')} />}
    >
      {semesters.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('timetable.semester.none.title')}
          text={t('timetable.semester.none.text')}
        />
      )}
      {byStart(semesters)
        .reverse()
        .map((semester) => (
          <Card key={semester.id} edge={semester === running ? 'primary' : 'outline'}>
            <Row>
              <AppText variant="subheading" grow>
                {semester.name}
              </AppText>
              {semester === running && <Badge tone="primary" label={t('timetable.semester.running')} />}
            </Row>
            <IconLine icon="calendar-outline" text={formatSemesterDates(t, semester)} />
            <IconLine icon="grid-outline" text={t('timetable.sessionCount', { count: semester.sessions.length })} />
            <Row spread>
              <Button
                kind="soft"
                compact
                label={t('timetable.semester.show')}
                onPress={() => openTimetable(semester.id)}
              />
              <Row gap="hair">
                <IconButton
                  icon="create-outline"
                  label={t('common.edit')}
                  onPress={() => router.push({ pathname: '/semester', params: { id: semester.id } })}
                />
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={t('common.delete')}
                  onPress={() => askToDelete(semester)}
                />
              </Row>
            </Row>
          </Card>
        ))}
      {question}
    </Screen>
  );
}
