import { startTransition, useEffect, useState } from 'react';
import { afterFrame } from './afterFrame';

/** False until the component's first frame is on screen. */
export function useIsDrawn() {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => afterFrame(() => startTransition(() => setDrawn(true))), []);
  return isDrawn;
}
