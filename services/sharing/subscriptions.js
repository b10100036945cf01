// The subscriber's side: read-only copies, kept apart from the calendar so that they take no free time.
import { useMemo } from 'react';
import { backend } from '@/services/backend/client';
import { amend, drop, inTurn, useSharing } from './sharingStore';

export const MAX_SUBSCRIPTIONS = 10;

const asSemester = ({ code, semester, sessions }) => ({
  ...semester,
  id: code,
  sessions: sessions.map((session, index) => ({ ...session, id: `${code}-${index}`, source: 'subscription' })),
  unscheduled: [],
});

const fetchCopy = async (code) => asSemester(await backend.put(`/subscriptions/${code}`));

export const useSubscriptions = () => useSharing(({ subscriptions }) => subscriptions);

/** The subscriptions as WeekGrid's overlays. */
export function useSubscribedOverlays() {
  const subscriptions = useSubscriptions();
  return useMemo(
    () => subscriptions.map(({ semester, ended }) => ({ semester, ended, tone: 'shared', label: semester.name })),
    [subscriptions],
  );
}

export const previewShare = async (code) => asSemester(await backend.get(`/shares/${code}`));

export const subscribe = (code) =>
  inTurn(async () => {
    const semester = await fetchCopy(code);
    useSharing.setState(({ subscriptions, leaving }) => ({
      subscriptions: [...subscriptions.filter((other) => other.code !== code), { code, semester, ended: false }],
      leaving: leaving.filter((other) => other !== code),
    }));
  });

/** Takes effect at once, offline too. The next sync tells the backend. */
export function leave(code) {
  drop('subscriptions', (subscription) => subscription.code === code);
  useSharing.setState(({ leaving }) => ({ leaving: [...leaving, code] }));
}

export async function refreshSubscriptions() {
  for (const code of useSharing.getState().leaving) {
    await backend.delete(`/subscriptions/${code}`);
    drop('leaving', (other) => other === code);
  }
  for (const { code } of useSharing.getState().subscriptions.filter(({ ended }) => !ended)) {
    try {
      amend('subscriptions', code, { semester: await fetchCopy(code) });
    } catch (error) {
      if (!error.isGone) throw error;
      amend('subscriptions', code, { ended: true });
    }
  }
}
