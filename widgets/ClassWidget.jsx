// The widgets are drawn with a `kit` of two parts, Box and Label: Android's on the home screen, plain views in the
// app's help. Android calls these functions outside React, so they use no hooks or fragments and never return null.
import { radius, size, space, typeScale } from '@/constants/tokens';
import { weekdayOf } from '@/domain/time/dates';
import { fitClasses, viewAt } from '@/domain/widgets/snapshot';
import { joinFacts } from '@/helpers/format';

const FILL = 'match_parent';
const SHARE = { flex: 1, width: 0 };
// Android gives a line the height of its font, and the Chinese one is the tallest.
export const LINE_PER_FONT_SIZE = 1.45;
const HEADING_HEIGHT = typeScale.label.fontSize * LINE_PER_FONT_SIZE;
const ROW_HEIGHT = (typeScale.label.fontSize + typeScale.small.fontSize) * LINE_PER_FONT_SIZE + space.xs;

function Line({ look: { kit, colors }, text, variant = 'caption', color = 'muted', lines = 1 }) {
  const { fontSize, fontWeight } = typeScale[variant];
  return (
    <kit.Label text={text} maxLines={lines} truncate="END" style={{ fontSize, fontWeight, color: colors[color] }} />
  );
}

function ClassRow({ look, lesson }) {
  const { Box } = look.kit;
  const edge = {
    width: size.edge,
    borderRadius: space.xxs,
    backgroundColor: look.colors[lesson.over ? 'muted' : lesson.type],
  };
  return (
    <Box style={{ width: FILL, flexDirection: 'row', alignItems: 'center', marginTop: space.xs }}>
      <Box style={{ ...edge, height: ROW_HEIGHT - space.sm, marginRight: space.sm }} />
      <Box style={SHARE}>
        <Line look={look} variant="label" color={lesson.over ? 'muted' : 'text'} text={lesson.name} />
        <Line look={look} variant="small" text={joinFacts(lesson.start, lesson.location)} />
      </Box>
    </Box>
  );
}

function DayColumn({ look, title, day, empty }) {
  const { Box } = look.kit;
  const rows = Math.max(1, Math.floor((look.innerHeight - HEADING_HEIGHT) / ROW_HEIGHT));
  const { shown, more } = fitClasses(day.classes, rows);
  return (
    <Box style={{ ...SHARE, marginRight: space.xs }}>
      <Line look={look} variant="label" color="accent" text={more ? `${title}  +${more}` : title} />
      {shown.length === 0 && <Line look={look} lines={2} text={empty} />}
      {shown.map((lesson, index) => (
        <ClassRow key={index} look={look} lesson={lesson} />
      ))}
    </Box>
  );
}

// Every title names its date, so a picture that Android has not yet redrawn after midnight cannot mislead.
const dated = (name, date) => joinFacts(name, date.slice(5));

function nextClassLines(words, { today, tomorrow, next }) {
  const title = { text: next ? dated(words.nextClass, next.date) : words.nextClass, variant: 'label', color: 'accent' };
  if (!next) return [title, { text: words.noClassesAhead, lines: 3 }];
  const day =
    { [today.date]: words.today, [tomorrow.date]: words.tomorrow }[next.date] ??
    words.weekdays[weekdayOf(next.date) - 1];
  return [
    title,
    { text: next.name, variant: 'heading', color: 'text', lines: 2 },
    { text: `${day} ${next.start}–${next.end}` },
    { text: joinFacts(next.location, words.types[next.type]) },
  ];
}

const dayColumn = (name, day, empty) => ({ title: dated(name, day.date), day, empty });
const todayColumn = (words, view) => dayColumn(words.today, view.today, words.noClassesToday);
const tomorrowColumn = (words, view) => dayColumn(words.tomorrow, view.tomorrow, words.noClassesTomorrow);

const CONTENTS = {
  NextClass: (words, view) => ({ lines: nextClassLines(words, view) }),
  TodayClasses: (words, view) => ({ columns: [todayColumn(words, view)] }),
  Courses: (words, view) => ({ columns: [todayColumn(words, view), tomorrowColumn(words, view)] }),
};

const spokenDay = ({ title, day, empty }) =>
  `${title}: ${day.classes.map(({ start, name, location }) => `${start} ${name} ${location}`).join(', ') || empty}`;

/** The widget called `name`, as it looks at the campus moment `now` in a `scheme`, `light` or `dark`. */
export function ClassWidget({ kit, name, snapshot, now, scheme, height, fontScale }) {
  const { words } = snapshot;
  const view = viewAt(snapshot, now);
  const look = { kit, colors: snapshot.colors[scheme], innerHeight: (height - 2 * space.md) / fontScale };
  const { lines = [], columns = [] } = view
    ? CONTENTS[name](words, view)
    : { lines: [{ text: words.openApp, lines: 4 }] };
  return (
    <kit.Box
      clickAction="OPEN_APP"
      // Android shows a widget as a picture, so this is all that a screen reader gets.
      accessibilityLabel={[...lines.map(({ text }) => text), ...columns.map(spokenDay)].join('. ')}
      style={{
        width: FILL,
        height: FILL,
        flexDirection: columns.length > 0 ? 'row' : 'column',
        justifyContent: 'center',
        padding: space.md,
        borderRadius: radius.xl,
        backgroundColor: look.colors.background,
      }}
    >
      {lines.map((line, index) => (
        <Line key={index} look={look} {...line} />
      ))}
      {columns.map((column) => (
        <DayColumn key={column.title} look={look} {...column} />
      ))}
    </kit.Box>
  );
}
