import { ARTICLE, plainImage, REVIEW, TIMETABLE } from './examples.js';

/** Well-formed input for every route of a stand-in, which `populate` filled with `campus`. */
export async function validInput(api, campus) {
  // One value for each field name that any route takes.
  const values = {
    ...ARTICLE,
    ...REVIEW,
    semester: { ...TIMETABLE.semester, bells: (await api.get('/campus')).body.bells },
    sessions: TIMETABLE.sessions,
    id: 'feedback-id',
    text: 'Hello',
    status: 'read',
    imageKeys: [campus.imageKey],
    fromDate: '2026-11-06',
    toDate: null,
    note: 'A note',
    reason: 'spam',
    username: 'bo',
    password: 'not the password',
    currentPassword: 'not the password',
    newPassword: 'another password',
    inviteCode: campus.invite.code,
    recoveryCode: 'ABCD',
    tokenHash: 'ab'.repeat(32),
    lectureAlerts: true,
    maxUses: 3,
    expiresAt: '2999-01-01T00:00:00Z',
    code: 'NEW1',
    name: 'Pottery',
    credit: 1,
    offerings: [
      {
        term: REVIEW.term,
        timeText: '周一1-2节',
        meetings: [{ weekday: 1, startPeriod: 1, endPeriod: 2, weeks: [1] }],
      },
    ],
    release: ['name'],
  };
  const files = {
    image: await plainImage().png().toBuffer(),
    catalogue: Buffer.from('code,name,credit\nP1,Pottery,2\n'),
  };
  const ids = {
    electives: campus.elective.id,
    reviews: campus.review.id,
    news: campus.article.id,
    media: campus.imageKey,
    shifts: campus.shift.id,
    shares: campus.share.code,
    subscriptions: campus.share.code,
    feedback: campus.feedback.id,
    invites: campus.invite.code,
  };

  return {
    // Deletions go last, so that the other routes still find what the known ids name.
    routes: api.app.locals.routes.toSorted((a, b) => (a.method === 'delete') - (b.method === 'delete')),
    files,
    bodyFor: ({ body }) => Object.fromEntries(Object.keys(body?.entries ?? {}).map((name) => [name, values[name]])),
    knownIdFor: ({ path }) => ids[path.match(/(\w+)\/:/)?.[1]],
  };
}
