import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { unscheduledIn } from '@/domain/timetable/classesOn';
import { EntryFacts } from './EntryFacts';
import { openCourse, openSessionEditor } from './links';

/** The week's courses that have no weekday, from which each can be given a time. */
export function UnscheduledBanner({ semester, week, style }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const courses = unscheduledIn(semester, week);
  if (courses.length === 0) return null;

  const closeAnd = (go) => () => {
    setOpen(false);
    go();
  };

  return (
    <>
      <Banner
        tone="practice"
        icon="construct"
        title={t('timetable.unscheduled.banner', { count: courses.length, name: courses[0].name })}
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && (
        <Sheet title={t('timetable.unscheduled.title')} onClose={() => setOpen(false)}>
          {courses.map((course) => (
            <Card key={course.id} edge={course.type}>
              <AppText variant="subheading">{course.name}</AppText>
              <EntryFacts entry={course} />
              <Row wrap>
                <Button
                  kind="soft"
                  compact
                  label={t('timetable.unscheduled.giveTime')}
                  onPress={closeAnd(() => openSessionEditor(semester, { like: course.id }))}
                />
                <Button
                  kind="text"
                  compact
                  label={t('timetable.course.title')}
                  onPress={closeAnd(() => openCourse({ semester, session: course }))}
                />
              </Row>
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
