import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconLine } from '@/components/common/IconLine';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { OverlapBadges } from '@/components/timetable/OverlapBadges';
import { COURSE_TYPE_ICONS } from '@/constants/courseTypeIcons';
import { themedStyles } from '@/context/theme';
import { differences } from '@/domain/import/carryOver';
import { formatSlot, formatWeeks, joinFacts } from '@/helpers/format';

function wordsFor(t, entry) {
  return {
    ...entry,
    type: t(`common.type.${entry.type}`),
    time: entry.weekday ? formatSlot(t, entry) : t('timetable.unscheduled.noTime'),
    weeks: formatWeeks(t, entry.weeks),
  };
}

function Change({ before, entry }) {
  const { t } = useTranslation();
  const was = wordsFor(t, before);
  const changed = differences(before, entry).map((aspect) => was[aspect] || t(`import.blank.${aspect}`));
  return changed.length > 0 && <Badge tone="warning" label={t('import.was', { was: joinFacts(...changed) })} />;
}

export function PreviewRow({ row, sessions, isNew, onToggle, onRetype }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, before, leftOut, isGone } = row;
  const words = wordsFor(t, entry);
  const isKept = !leftOut;
  const facts = (
    <Column gap="xs" grow>
      <AppText variant="subheading" color={isKept ? 'text' : 'muted'} style={!isKept && styles.struck}>
        {entry.name}
      </AppText>
      <IconLine icon="time-outline" text={joinFacts(words.time, words.weeks)} />
      <IconLine
        icon={entry.location ? 'location-outline' : 'person-outline'}
        text={joinFacts(entry.location, entry.teacher)}
      />
      <Row gap="xs" wrap>
        {isKept && isNew && <Badge tone="success" label={t('import.new')} />}
        {isKept && before && <Change before={before} entry={entry} />}
        {isGone && Boolean(entry.notes) && <Badge icon="create-outline" label={t('import.gone.hasNotes')} />}
        {isKept && <OverlapBadges session={entry} sessions={sessions} />}
      </Row>
    </Column>
  );

  return (
    <Card edge={isKept ? entry.type : 'outline'} style={styles.card}>
      <Touchable role="checkbox" aria-checked={isKept} style={styles.choice} onPress={onToggle}>
        <Icon
          name={isKept ? 'checkmark-circle' : 'ellipse-outline'}
          size="iconLarge"
          color={isKept ? 'primary' : 'muted'}
        />
        {facts}
      </Touchable>
      <IconButton
        icon={COURSE_TYPE_ICONS[entry.type]}
        color={entry.type}
        label={t('import.typeOf', { name: entry.name })}
        onPress={onRetype}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: space.xs },
  choice: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.sm, paddingRight: 0 },
  struck: { textDecorationLine: 'line-through' },
}));
