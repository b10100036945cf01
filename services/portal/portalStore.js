import * as v from 'valibot';
import { portalSchema } from '@/domain/schemas/portal';
import { createStore } from '@/services/storage/createStore';

/**
 * All that the app keeps about the portal. `typed` is `{url, hosts}` where the student gave the address.
 * `needsClearing` is true from opening the portal until its traces are gone.
 */
export const usePortalStore = createStore({
  name: 'portal',
  initial: { typed: null, asksAgain: false, needsClearing: false },
  schema: v.object({ typed: v.nullable(portalSchema), asksAgain: v.boolean(), needsClearing: v.boolean() }),
});

/** Hosts confirmed for one portal say nothing about another. */
export const saveTypedAddress = (url) =>
  usePortalStore.setState(({ typed }) => ({
    asksAgain: false,
    typed: typed?.url === url ? typed : { url, hosts: [] },
  }));

export const askAddressAgain = () => usePortalStore.setState({ asksAgain: true });

/** Also the way to take back a host that was trusted by mistake. */
export const changeAddress = () =>
  usePortalStore.setState(({ typed }) => ({ asksAgain: true, typed: { ...typed, hosts: [] } }));

export const rememberHost = (host) =>
  usePortalStore.setState(({ typed }) => ({ typed: { ...typed, hosts: [...typed.hosts, host] } }));
