import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles, useTheme } from '@/context/theme';
import { dropIndex, reorderSlot } from '@/domain/planner/reorder';
import { lengthOf } from '@/domain/planner/spans';
import { clockTimeOf } from '@/domain/time/clock';
import { formatDuration, joinFacts } from '@/helpers/format';
import { saveItems, usePlan } from '@/services/planner/planStore';
import { PlanItemCard } from './PlanItemCard';
import { SlotItem } from './SlotItem';

/** A stretch of the day with no class, and the items in it. */
export function FreeSlot({ slot, onAdd, onOpen }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const heights = useRef({});
  const { items } = slot;
  const hours = `${clockTimeOf(slot.from)}–${clockTimeOf(slot.to)}`;
  const title = t('planner.slot.title', { hours });

  function move(from, to) {
    if (from === to) return;
    const result = reorderSlot(slot, from, to, usePlan.getState().tasks);
    if (result.refusal) toast.error(t(`planner.refusal.${result.refusal}`));
    else saveItems(result.items);
  }

  // Unlike its id, an item's rank among the ids lets the next day reuse its view, and it too survives a reordering.
  const ids = items.map(({ id }) => id).sort();
  const keyOf = ({ id }) => ids.indexOf(id);
  const rowHeights = () => items.map((item) => heights.current[keyOf(item)] + space.sm);

  return (
    <Column gap="sm" role="group" aria-label={title} style={[styles.slot, items.length > 0 && styles.filled]}>
      <Row>
        <AppText variant="caption" color="muted" grow>
          {joinFacts(title, formatDuration(t, lengthOf(slot)))}
        </AppText>
        <IconButton icon="add" color="primary" label={t('planner.slot.add', { hours })} onPress={onAdd} />
      </Row>
      {items.length === 1 && <PlanItemCard item={items[0]} onOpen={onOpen} />}
      {items.length > 1 &&
        items.map((item, index) => (
          <SlotItem
            key={keyOf(item)}
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onOpen={onOpen}
            onLayout={({ nativeEvent }) => (heights.current[keyOf(item)] = nativeEvent.layout.height)}
            onDrop={(distance) => move(index, dropIndex(rowHeights(), index, distance))}
            onStep={(step) => move(index, index + step)}
          />
        ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  // The negative margin keeps the items' time column in line with the classes'.
  slot: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm - space.hair,
    borderRadius: radius.lg,
    borderWidth: space.hair,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  filled: { paddingBottom: space.sm },
}));
