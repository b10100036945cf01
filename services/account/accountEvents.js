import { createSignal } from '@/services/signal';

/** The backend answered 401. */
export const [onSignInNeeded, announceSignInNeeded] = createSignal();

/** Listeners get the id of the account that was deleted from this device. */
export const [onAccountDeleted, announceAccountDeleted] = createSignal();
