import { useTranslation } from 'react-i18next';
import { Body } from '@/components/common/Body';
import { DayHeading } from '@/components/common/DayHeading';
import { Section } from '@/components/common/Section';
import { TabScreen } from '@/components/common/TabScreen';
import { DayPlan } from '@/components/planner/DayPlan';
import { ClassCard } from '@/components/timetable/ClassCard';
import { ShiftNotes } from '@/components/timetable/ShiftNotes';
import { UnscheduledBanner } from '@/components/timetable/UnscheduledBanner';
import { datePart, timePart } from '@/domain/time/clock';
import { classesOn } from '@/domain/timetable/classesOn';
import { nextClass } from '@/domain/timetable/nextClass';
import { nearestSemester, semesterOn, weekIndex } from '@/domain/timetable/semester';
import { useNow } from '@/services/campus/now';
import { useCalendar } from '@/services/timetable/calendar';
import { NextClassCard } from './NextClassCard';
import { NoClasses } from './NoClasses';

export function TodayScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const calendar = useCalendar();
  const date = datePart(now);
  const nearest = nearestSemester(calendar.semesters, date);
  if (!nearest) return null;
  const running = semesterOn(calendar.semesters, date);
  const lessons = classesOn(calendar, date);
  const next = nextClass(calendar, now);

  return (
    <TabScreen heading={<DayHeading date={date} />}>
      <Body>
        {next && <NextClassCard lesson={next} now={now} />}
        <ShiftNotes dates={[date]} />
        {running && <UnscheduledBanner semester={running} week={weekIndex(running, date)} />}
        {lessons.length === 0 ? (
          <NoClasses semester={nearest} date={date} />
        ) : (
          <Section title={t('timetable.today.classes')}>
            {lessons.map((lesson) => (
              <ClassCard key={lesson.session.id} lesson={lesson} past={lesson.end <= timePart(now)} />
            ))}
          </Section>
        )}
        <DayPlan date={date} />
      </Body>
    </TabScreen>
  );
}
