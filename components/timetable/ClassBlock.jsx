import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { COURSE_TYPE_ICONS } from '@/constants/courseTypeIcons';
import { themedStyles, useTheme } from '@/context/theme';
import { formatSlot, joinFacts } from '@/helpers/format';

export const MAX_GRID_TEXT_SCALE = 1.3;
const LINES_PER_PERIOD = 3.6;
const CHINESE_CHARACTERS_PER_LINE = 4;

// Latin letters and digits are about half as wide as Chinese characters.
function linesNeeded(text, laneCount) {
  const width = text.length - text.replace(/[^ -~]/g, '').length * 0.4;
  return Math.ceil((width * Math.sqrt(laneCount)) / CHINESE_CHARACTERS_PER_LINE);
}

/** One class in the grid. The room keeps its lines at the foot, and a long name gives way. */
export const ClassBlock = memo(function ClassBlock({
  semester,
  session,
  overlay,
  overlaps,
  lane,
  laneCount,
  rowHeight,
  roomy,
  onPress,
}) {
  const { t } = useTranslation();
  const { tones, colors } = useTheme();
  const styles = useStyles();
  const tone = overlay?.tone ?? session.type;
  const periods = session.endPeriod - session.startPeriod + 1;
  const lines = Math.floor(periods * LINES_PER_PERIOD) - (roomy ? periods : 0);
  const roomLines = Math.min(roomy ? laneCount : linesNeeded(session.location, laneCount), lines - 2, 3);
  const showsMarks = periods > 1 || overlaps;
  const place = {
    top: (session.startPeriod - 1) * rowHeight,
    height: periods * rowHeight,
    left: `${(lane * 100) / laneCount}%`,
    width: `${100 / laneCount}%`,
  };
  const label = joinFacts(
    session.name,
    t(`common.type.${session.type}`),
    formatSlot(t, session),
    session.location,
    overlaps && t('timetable.overlap'),
    overlay?.label,
  );
  const Surface = onPress ? Touchable : View;
  const behaviour = onPress
    ? { onPress: () => onPress({ semester, session, overlay }) }
    : { accessible: true, role: 'group' };
  const text = { color: tone, maxFontSizeMultiplier: MAX_GRID_TEXT_SCALE };

  return (
    <Surface aria-label={label} style={[styles.place, place]} {...behaviour}>
      <View
        style={[
          styles.block,
          roomy && styles.roomy,
          overlay && [styles.overlay, { borderColor: colors[tone] }],
          { backgroundColor: tones[tone].soft },
        ]}
      >
        <AppText
          variant={roomy ? 'label' : 'small'}
          numberOfLines={Math.max(1, lines - roomLines - (showsMarks ? 1 : 0))}
          {...text}
        >
          {session.name}
        </AppText>
        {Boolean(session.location) && (
          <AppText variant={roomy ? 'caption' : 'tiny'} numberOfLines={roomLines} {...text}>
            {session.location}
          </AppText>
        )}
        {showsMarks && (
          <View style={styles.marks}>
            {overlaps && <Icon name="warning" size="iconSmall" color="danger" />}
            <Icon name={COURSE_TYPE_ICONS[session.type]} size={roomy ? 'iconSmall' : 'iconTiny'} color={tone} />
          </View>
        )}
      </View>
    </Surface>
  );
});

const useStyles = themedStyles(({ radius, size, space }) => ({
  place: { position: 'absolute', padding: space.hair },
  block: {
    flex: 1,
    gap: space.xxs,
    padding: space.xxs,
    paddingTop: space.xs,
    borderRadius: radius.xs,
    overflow: 'hidden',
  },
  roomy: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  overlay: { borderWidth: space.hair, borderStyle: 'dashed' },
  // In a narrow lane the type's icon wraps out of sight, and the warning stays whole.
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    maxHeight: size.iconSmall + space.xxs,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingHorizontal: space.hair,
  },
}));
