// Valid bodies for tests to start from.
import sharp from 'sharp';

export const ARTICLE = { category: 'notice', title: 'Library hours', body: 'Open until ten.', source: 'Library' };

export const SESSION = {
  name: '线性代数',
  type: 'theory',
  weekday: 2,
  startPeriod: 3,
  endPeriod: 4,
  weeks: [1, 3, 5],
  location: 'A101',
  teacher: '林老师',
};

export const TIMETABLE = {
  semester: { name: 'Autumn', startMonday: '2026-09-07', weekCount: 18 },
  sessions: [SESSION],
};

export const REVIEW = {
  term: '2025-2026-1',
  overall: 5,
  grading: 4,
  workload: 2,
  assessment: 'paper',
  advice: 'Start the essay early.',
};

export const plainImage = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export async function publish(admin, fields) {
  const draft = await admin.post('/admin/news', { ...ARTICLE, ...fields });
  return (await admin.post(`/admin/news/${draft.body.id}/publish`)).body;
}
