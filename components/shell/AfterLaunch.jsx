import { startTransition, useEffect, useState } from 'react';
import { Toasts } from '@/components/common/Toasts';
import { PlannerBackground } from '@/components/planner/PlannerBackground';
import { refreshCampus } from '@/services/campus/refreshCampus';
import { followCampusLife } from '@/services/campusLife';

function Background() {
  useEffect(refreshCampus, []);
  useEffect(followCampusLife, []);
  return (
    <>
      <PlannerBackground />
      <Toasts />
    </>
  );
}

/** All that runs for as long as the app does but can wait until the first screen is drawn. */
export function AfterLaunch() {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn && <Background />;
}
