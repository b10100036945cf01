import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Row } from '@/components/common/Stack';
import { openCourse } from '@/components/timetable/links';
import { themedStyles } from '@/context/theme';
import { MINUTES_PER_DAY, minutesBetween, momentOf } from '@/domain/time/clock';
import { daysBetween } from '@/domain/time/dates';
import { formatDay, formatDuration, formatPeriods, joinFacts } from '@/helpers/format';

function countdown(t, now, { date, start, end }) {
  const wait = minutesBetween(now, momentOf(date, start));
  if (wait <= 0)
    return t('timetable.today.endsIn', { time: formatDuration(t, minutesBetween(now, momentOf(date, end))) });
  if (wait < MINUTES_PER_DAY) return t('timetable.today.startsIn', { time: formatDuration(t, wait) });
  return t('timetable.today.inDays', { count: daysBetween(now, date) });
}

export function NextClassCard({ lesson, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { session, date, start, end } = lesson;
  const daysAway = daysBetween(now, date);
  const day = daysAway === 1 ? t('common.tomorrow') : daysAway > 1 && formatDay(t, date);
  return (
    <Card style={styles.card} onPress={() => openCourse(lesson)}>
      <Row spread wrap>
        <AppText variant="label" color="onHero">
          {t(momentOf(date, start) <= now ? 'timetable.today.inClass' : 'timetable.today.next')}
        </AppText>
        <AppText variant="label" color="hero" style={styles.countdown}>
          {countdown(t, now, lesson)}
        </AppText>
      </Row>
      <AppText variant="title" color="onHero">
        {session.name}
      </AppText>
      <IconLine
        icon="time-outline"
        color="onHero"
        text={joinFacts(day, `${start}–${end}`, formatPeriods(t, session))}
      />
      <IconLine icon="location-outline" color="onHero" text={session.location} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: { borderRadius: radius.xl, backgroundColor: colors.hero },
  countdown: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.onHero,
  },
}));
