// What an administrator can do. Each change refreshes the console's list and what students see on this device.
import { backend } from '@/services/backend/client';
import { refreshReads } from '@/services/backend/queryClient';
import { catalogueKeys } from '@/services/catalogue/useCatalogue';
import { syncShifts } from '@/services/shifts/syncShifts';
import { adminKey, adminPath } from './reads';

const UPLOAD = { headers: { 'Content-Type': 'application/octet-stream' }, timeout: 120_000 };

const refreshElectives = () => refreshReads(catalogueKeys.all, ['elective']);

const STUDENT_VIEWS = {
  news: () => refreshReads(['news']),
  electives: refreshElectives,
  reviews: refreshElectives,
  shifts: syncShifts,
};

async function refreshAfter(resource, call) {
  const answer = await call;
  STUDENT_VIEWS[resource]?.();
  await refreshReads(adminKey(resource));
  return answer;
}

const change = (method, resource, id, body) => refreshAfter(resource, backend[method](adminPath(resource, id), body));

const act = (resource, id, action, body) =>
  refreshAfter(resource, backend.post(`${adminPath(resource, id)}/${action}`, body));

export const saveArticle = (id, article) => change(id ? 'put' : 'post', 'news', id, article);
export const publishArticle = (id) => act('news', id, 'publish');
export const unpublishArticle = (id) => act('news', id, 'unpublish');
export const deleteArticle = (id) => change('delete', 'news', id);
export const uploadImage = async (bytes) => (await backend.post('/media', bytes, UPLOAD)).imageKey;

export const saveElective = (id, fields) => change(id ? 'patch' : 'post', 'electives', id, fields);

export const hideReview = (id, reason) => act('reviews', id, 'hide', { reason });
export const restoreReview = (id) => act('reviews', id, 'restore');
export const dismissReports = (id) => act('reviews', id, 'dismiss');

export const saveShift = (id, shift) => change(id ? 'put' : 'post', 'shifts', id, shift);
export const withdrawShift = (id) => change('delete', 'shifts', id);

export const markFeedback = (id, status) => change('patch', 'feedback', id, { status });

export const issueInvite = (invite) => change('post', 'invites', null, invite);
export const revokeInvite = (code) => change('delete', 'invites', code);

/** `choices` has `map` (a field's column names), `only` (`{ column, values }`), `term` and `archiveMissing`. */
function sendCatalogue(step, file, { map, only, term, archiveMissing }) {
  const params = {
    map: Object.entries(map).map(([field, columns]) => `${field}=${columns.join('+')}`),
    only: only.values.map((value) => `${only.column}=${value}`),
    term,
    archiveMissing,
    fileName: file.name,
  };
  // `indexes: null` repeats a name for each value, without brackets.
  return backend.post(`/admin/catalogue/${step}`, file.bytes, {
    ...UPLOAD,
    params,
    paramsSerializer: { indexes: null },
  });
}

export const previewCatalogue = (file, choices) => sendCatalogue('preview', file, choices);
export const importCatalogue = (file, choices) => refreshAfter('electives', sendCatalogue('import', file, choices));
