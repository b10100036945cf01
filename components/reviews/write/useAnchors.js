import { useRef } from 'react';
import { space } from '@/constants/tokens';

/** Give `scrollRef` to a Body and `anchor(name)` as the ref of views inside it; `scrollTo(name)` brings one to the top. */
export function useAnchors() {
  const scrollRef = useRef(null);
  const views = useRef({});
  const anchor = (name) => (view) => void (views.current[name] = view);
  function scrollTo(name) {
    const scroller = scrollRef.current;
    views.current[name]?.measureLayout(scroller.getInnerViewRef(), (_x, y) => scroller.scrollTo({ y: y - space.lg }));
  }
  return { scrollRef, anchor, scrollTo };
}
