// The console works online only. Nothing that it reads is kept on the device, or once its screen has closed.
import { keepPreviousData } from '@tanstack/react-query';
import { usePagedRead, useRead } from '@/services/backend/reads';

const PAGE_SIZE = 50;

export const adminKey = (resource) => ['admin', resource];

export const adminPath = (resource, id) => `/admin/${resource}${id ? `/${encodeURIComponent(id)}` : ''}`;

const unkept = (resource) => ({ key: adminKey(resource), scope: 'account', meta: { keep: false }, gcTime: 0 });

export const useAdminList = (resource, params, path = adminPath(resource)) =>
  usePagedRead({
    ...unkept(resource),
    path,
    params: { ...params, limit: PAGE_SIZE },
    placeholderData: keepPreviousData,
  });

export const useAdminRecord = (resource, id) =>
  useRead({
    ...unkept(resource),
    key: ['admin-record', resource, id],
    path: adminPath(resource, id),
    enabled: Boolean(id),
  });
