import { plainImage, publish, REVIEW, TIMETABLE } from './examples.js';

/** Gives a stand-in one of everything, through its routes. */
export async function populate(api) {
  const [admin, mei, bo] = [
    await api.signedIn('admin', 'dean'),
    await api.signedIn('student', 'mei'),
    await api.signedIn('student', 'bo'),
  ];
  const made = async (answer) => {
    const { status, body } = await answer;
    if (status >= 300) throw new Error(`Could not populate: ${body.error.message}`);
    return body;
  };
  const offerings = [{ term: REVIEW.term, teacher: '林老师', timeText: '星期三第9-10节{1-16周}' }];
  const elective = await made(
    admin.post('/admin/electives', { code: 'MUS101', name: '音乐鉴赏', credit: 2, offerings }),
  );
  const review = await made(mei.put(`/electives/${elective.id}/review`, REVIEW));
  await made(bo.put(`/reviews/${review.id}/vote`));
  await made(bo.put(`/reviews/${review.id}/report`, { reason: 'spam' }));
  const { imageKey } = await made(admin.post('/media', await plainImage().png().toBuffer()));
  const article = await publish(admin, { imageKeys: [imageKey] });
  const shift = await made(admin.post('/admin/shifts', { fromDate: '2026-10-09', toDate: '2026-10-11' }));
  const share = await made(mei.post('/shares', TIMETABLE));
  await made(bo.put(`/subscriptions/${share.code}`));
  const feedback = await made(mei.post('/feedback', { id: 'first', text: 'Please add exam dates' }));
  const invite = await made(admin.post('/admin/invites', { maxUses: 100, expiresAt: '2999-01-01' }));
  return { admin, mei, bo, elective, review, imageKey, article, shift, share, feedback, invite };
}
