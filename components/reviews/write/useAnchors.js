import { createRef, useState } from 'react';
import { scrollToView } from '@/components/common/scrollToView';

function createAnchors() {
  const scroller = createRef();
  const views = {};
  let held;
  const scrollTo = (name) => scrollToView(scroller.current, views[name]);
  return {
    body: { ref: scroller, onLayout: () => held && scrollTo(held) },
    anchor: (name) => (view) => void (views[name] = view),
    scrollTo,
    holdWhileFocused: (name) => ({ onFocus: () => (held = name), onBlur: () => (held = undefined) }),
  };
}

/**
 * Spread `body` on a Body and give `anchor(name)` as the ref of views inside it; `scrollTo(name)` brings one to the top.
 * An input with the props of `holdWhileFocused(name)` stays in view when the keyboard shrinks the page.
 */
export const useAnchors = () => useState(createAnchors)[0];
