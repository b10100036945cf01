/** Does `work` once the coming frame is on screen, so that a tap is answered first. Gives a function that cancels it. */
export function afterFrame(work) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
