import { createContext, memo, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Calendar from 'react-native-calendars/src/calendar';
import { themedStyles } from '@/context/theme';
import { plusDays, WEEKDAYS } from '@/domain/time/dates';
import { dayOfMonth, formatDate, formatMonth, shortWeekday } from '@/helpers/format';
import { useToday } from '@/services/campus/now';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;
const LONGEST_MONTH = 31;

// The library's own header and days know neither the campus's today nor the app's language.
function MonthHeader({ month, onChange }) {
  const { t } = useTranslation();
  const step = (days) => onChange(firstOfMonth(plusDays(month, days)));
  return (
    <Column gap="xs">
      <Row spread>
        <IconButton icon="chevron-back" label={t('common.previousMonth')} onPress={() => step(-1)} />
        <AppText variant="subheading">{formatMonth(t, month)}</AppText>
        <IconButton icon="chevron-forward" label={t('common.nextMonth')} onPress={() => step(LONGEST_MONTH)} />
      </Row>
      <Row gap="hair">
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="caption" color="muted" centered grow>
            {shortWeekday(t, weekday)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const NoHeader = () => null;

// The library takes a component for its days and passes it only the date.
const Choice = createContext(null);

const DayCell = memo(function DayCell({ date, isChosen, isToday, isInMonth, disabled, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const restingColor = isInMonth ? 'text' : 'muted';
  return (
    <Touchable
      aria-label={formatDate(t, date)}
      disabled={disabled}
      style={[styles.day, isToday && styles.today, isChosen && styles.chosen]}
      onPress={() => onChange(date)}
    >
      <AppText color={isChosen ? 'onPrimary' : restingColor}>{dayOfMonth(date)}</AppText>
    </Touchable>
  );
});

function Day({ date: { dateString: date } }) {
  const { value, today, month, minDate, onChange } = useContext(Choice);
  return (
    <DayCell
      date={date}
      isChosen={date === value}
      isToday={date === today}
      isInMonth={firstOfMonth(date) === month}
      disabled={date < minDate}
      onChange={onChange}
    />
  );
}

const Weeks = memo(function Weeks({ month }) {
  const styles = useStyles();
  return (
    <Calendar
      initialDate={month}
      firstDay={1}
      showSixWeeks
      customHeader={NoHeader}
      dayComponent={Day}
      style={styles.calendar}
      // The library reads its theme once, so a colour here would outlast a switch to dark.
      theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
    />
  );
});

export function MonthCalendar({ value, onChange, minDate = '' }) {
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(value || today));
  return (
    <Column gap="xs">
      <MonthHeader month={month} onChange={setMonth} />
      <Choice value={{ value, today, month, minDate, onChange }}>
        <Weeks key={month} month={month} />
      </Choice>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, radius, size, tones }) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { backgroundColor: tones.primary.soft },
  chosen: { backgroundColor: colors.primary },
}));
