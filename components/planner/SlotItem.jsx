import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { PlanItemCard } from './PlanItemCard';
import { useDrag } from './useDrag';

/** One of several items in a slot. Its grip drags it, and a tap on the grip shows buttons that do the same. */
export function SlotItem({ item, isFirst, isLast, onOpen, onDrop, onStep, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tappedId, setTappedId] = useState(null);
  const showsSteps = tappedId === item.id;
  const drag = useDrag({ onDrop: (_dx, dy) => onDrop(dy), onTap: () => setTappedId(showsSteps ? null : item.id) });
  const step = { kind: 'soft', compact: true };
  const grip = (
    <GestureDetector gesture={drag.gesture}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-three"
          color="muted"
          label={t('planner.move.grip', { title: item.title })}
          aria-expanded={showsSteps}
          onPress={drag.press}
        />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View style={drag.style} onLayout={onLayout}>
      <PlanItemCard item={item} onOpen={onOpen} grip={grip} />
      {showsSteps && (
        <Row wrap style={styles.steps}>
          <Button {...step} label={t('planner.move.earlier')} disabled={isFirst} onPress={() => onStep(-1)} />
          <Button {...step} label={t('planner.move.later')} disabled={isLast} onPress={() => onStep(1)} />
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ space }) => ({ steps: { justifyContent: 'flex-end', paddingTop: space.sm } }));
