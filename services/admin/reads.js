// The console works online only. Nothing that it reads is kept on the device, or once its screen has closed.
import { keepPreviousData } from '@tanstack/react-query';
import { signedInUser, useSession } from '@/services/account/session';
import { usePagedRead, useRead } from '@/services/backend/reads';

const PAGE_SIZE = 50;

export const adminKey = (resource) => ['admin', resource];

export const adminPath = (resource, id) => `/admin/${resource}${id ? `/${encodeURIComponent(id)}` : ''}`;

const unkept = (resource) => ({ key: adminKey(resource), scope: 'account', meta: { keep: false }, gcTime: 0 });

/** The last list stays in view while a changed search or filter loads, but not once the session has ended. */
export function useAdminList(resource, params, path = adminPath(resource)) {
  const isSignedIn = useSession((session) => signedInUser(session) !== null);
  return usePagedRead({
    ...unkept(resource),
    path,
    params: { ...params, limit: PAGE_SIZE },
    placeholderData: isSignedIn ? keepPreviousData : undefined,
  });
}

export const useAdminRecord = (resource, id) =>
  useRead({
    ...unkept(resource),
    key: ['admin-record', resource, id],
    path: adminPath(resource, id),
    enabled: Boolean(id),
  });
