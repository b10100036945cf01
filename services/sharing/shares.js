// The owner's side: codes for this device's semesters.
import * as v from 'valibot';
import { shareSchema } from '@/domain/schemas/share';
import { signedInUser, useSession } from '@/services/account/session';
import { backend } from '@/services/backend/client';
import { useTimetable } from '@/services/timetable/timetableStore';
import { amend, drop, inTurn, useSharing } from './sharingStore';

// The schema drops notes and all else that is not shared, before anything leaves the device.
const sharedPart = (semester) => v.parse(shareSchema, { semester, sessions: semester.sessions });

const isOwn = (share) => share.accountId === signedInUser()?.id;

export function useOwnShares() {
  const accountId = useSession((session) => signedInUser(session)?.id);
  return useSharing(({ shares }) => shares).filter((share) => share.accountId === accountId);
}

export const shareSemester = (semester) =>
  inTurn(async () => {
    const accountId = signedInUser()?.id;
    const timetable = sharedPart(semester);
    const { code } = await backend.post('/shares', timetable);
    const share = { code, accountId, semesterId: semester.id, uploaded: JSON.stringify(timetable) };
    useSharing.setState(({ shares }) => ({ shares: [...shares, share] }));
  });

export const deactivateShare = (code) =>
  inTurn(async () => {
    await backend.delete(`/shares/${code}`);
    drop('shares', (share) => share.code === code);
  });

export const forgetSharesOf = (accountId) => drop('shares', (share) => share.accountId === accountId);

/** Learns of codes made or deactivated on another device, or whose answer never arrived here. */
export async function refreshShares() {
  const accountId = signedInUser().id;
  const { items } = await backend.get('/shares', { limit: 100 });
  useSharing.setState(({ shares }) => ({
    shares: [
      ...shares.filter((share) => share.accountId !== accountId),
      ...items.map(({ code, semesterId }) => ({
        ...shares.find((share) => share.code === code),
        code,
        accountId,
        semesterId,
      })),
    ],
  }));
}

export async function uploadEdits() {
  for (const { code, semesterId, uploaded } of useSharing.getState().shares.filter(isOwn)) {
    const semester = useTimetable.getState().semesters.find(({ id }) => id === semesterId);
    const timetable = semester && sharedPart(semester);
    if (!timetable || JSON.stringify(timetable) === uploaded) continue;
    await backend.put(`/shares/${code}`, timetable);
    amend('shares', code, { uploaded: JSON.stringify(timetable) });
  }
}
