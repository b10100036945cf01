import { useEffect } from 'react';
import { Toasts } from '@/components/common/Toasts';
import { PlannerBackground } from '@/components/planner/PlannerBackground';
import { useIsDrawn } from '@/helpers/useIsDrawn';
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
export const AfterLaunch = () => useIsDrawn() && <Background />;
