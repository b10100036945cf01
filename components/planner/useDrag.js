import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { opacity } from '@/constants/tokens';

// Less than a scroll view needs to begin scrolling, so a drag that starts on a grip wins.
const DRAG_FROM = 4;

/**
 * Lets a view follow the finger up and down, and with `sideways` across too. `onDrop(dx, dy)` gets the whole movement.
 * Give `gesture` to the grip, `style` to the view that moves, and `press` to the grip's button, where it calls `onTap`.
 */
export function useDrag({ onDrop, onTap, sideways = false }) {
  const offset = useSharedValue(null);
  const wasDragged = useSharedValue(false);
  const origin = useSharedValue({ x: 0, y: 0 });

  // Measured from where the finger came down: the library's own translation leaves out the way to activation.
  const gesture = Gesture.Pan()
    .minDistance(DRAG_FROM)
    .onBegin(({ absoluteX, absoluteY }) => {
      origin.set({ x: absoluteX, y: absoluteY });
      wasDragged.set(false);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      wasDragged.set(true);
      offset.set({ x: sideways ? absoluteX - origin.get().x : 0, y: absoluteY - origin.get().y });
    })
    .onEnd((_event, released) => {
      if (released && offset.get()) scheduleOnRN(onDrop, offset.get().x, offset.get().y);
    })
    .onFinalize(() => offset.set(null));

  const style = useAnimatedStyle(() => ({
    zIndex: offset.get() ? 1 : 0,
    opacity: offset.get() ? opacity.pending : 1,
    transform: [{ translateX: offset.get()?.x ?? 0 }, { translateY: offset.get()?.y ?? 0 }],
  }));

  // A browser follows a drag with a click.
  const press = () => (wasDragged.get() ? wasDragged.set(false) : onTap());

  return { gesture, style, press };
}
