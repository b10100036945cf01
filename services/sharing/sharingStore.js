import pLimit from 'p-limit';
import * as v from 'valibot';
import { create } from 'zustand';
import { storedSemester } from '@/domain/schemas/timetable';
import { createStore } from '@/services/storage/createStore';

export const useSharing = createStore({
  name: 'sharing',
  initial: {
    // Active codes, as `{ code, accountId, semesterId, uploaded }`. `uploaded` is the JSON last sent under the code.
    shares: [],
    // Copies of other people's timetables, as `{ code, semester, ended }`. They belong to the device, as its own do.
    subscriptions: [],
    // Codes that were unsubscribed from, until the backend has been told.
    leaving: [],
  },
  schema: v.object({ subscriptions: v.array(v.object({ semester: storedSemester })) }),
});

/** Why the last sync did not finish, or null. */
export const useSyncError = create(() => null);

/** Merges `fields` into the entry of one of the store's lists that has this code, if it is still there. */
export const amend = (list, code, fields) =>
  useSharing.setState((state) => ({
    [list]: state[list].map((entry) => (entry.code === code ? { ...entry, ...fields } : entry)),
  }));

export const drop = (list, isGone) =>
  useSharing.setState((state) => ({ [list]: state[list].filter((entry) => !isGone(entry)) }));

/** Runs sharing's calls one after another, so that a slow sync cannot undo what the user did meanwhile. */
export const inTurn = pLimit(1);
