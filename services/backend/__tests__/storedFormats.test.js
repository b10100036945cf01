// stored/ holds what each release wrote on a phone with a session, a draft, two waiting sends and a cached read.
import { hash } from 'node:crypto';
import { asAccount, device, launch, newAccount, standIn, until, withDeviceAndBackend } from './device';
import release from './stored/0.1.0.json';

withDeviceAndBackend();

const [waitingReview] = release.storage['campus.send-queue'].state.items;

/** Puts the sample on the device, with this backend's ids in place of those that it was written with. */
function install(replacements) {
  for (const place of ['storage', 'keychain']) {
    for (const [key, value] of Object.entries(release[place])) {
      const text = replacements.reduce((json, pair) => json.replaceAll(...pair), JSON.stringify(value));
      device[place].set(key, text);
    }
  }
}

test('a phone of release 0.1.0 keeps its session, draft and cached reviews, and delivers its queue', async () => {
  const [admin, account] = [await newAccount('admin'), await newAccount()];
  const elective = await asAccount(admin, 'post', '/admin/electives', { code: 'ART1', name: '昆曲欣赏' });
  const { userId, token } = release.keychain['campus-planner.session'];
  install([
    [userId, account.user.id],
    [token, account.token],
    [waitingReview.draft.values.elective.id, elective.id],
  ]);
  await standIn.misbehave({ path: '/account/reviews', drop: true });

  const app = await launch();
  await until(() => app.useQueueStore.getState().items.length === 0);
  const { review } = await asAccount(account, 'get', `/electives/${elective.id}/review`);
  expect(review).toMatchObject(waitingReview.request.body);
  expect((await asAccount(admin, 'get', '/admin/feedback')).items).toMatchObject([
    { text: 'A widget for the week, please.' },
  ]);
  const { drafts, items } = app.render(() => ({ ...app.useUnsentReviews(), ...app.useMyReviews() })).current;
  expect(drafts).toMatchObject([
    { elective: { name: '陶艺制作' }, review: { overall: 5, grading: null, advice: 'Bring an apron, and' } },
  ]);
  expect(items).toMatchObject([{ advice: 'Bring an apron to every class.' }]);
});

test.each(['account', 'drafts', 'send-queue', 'revocations'])(
  'a damaged %s store is set aside, and the app starts',
  async (name) => {
    const damaged = JSON.stringify({
      version: 1,
      state: { user: 'Words', drafts: 'Words', items: [null], tokenHashes: 1 },
    });
    device.storage.set(`campus.${name}`, damaged);
    const app = await launch();
    expect(app.render(app.useUnsentReviews).current).toEqual({ waiting: [], drafts: [] });
    expect([...device.storage].find(([key]) => key.startsWith(`campus.unreadable.${name}`))[1]).toBe(damaged);
  },
);

test('a sign-out stored in format 1 is carried out', async () => {
  const account = await newAccount();
  device.storage.set(
    'campus.revocations',
    `{"version":1,"state":{"tokenHashes":["${hash('sha256', account.token)}"]}}`,
  );
  await launch();
  await until(() => device.storage.get('campus.revocations').includes('[]'));
  await expect(asAccount(account, 'get', '/account')).rejects.toMatchObject({ status: 401 });
});
