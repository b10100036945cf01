import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { plusDays, weekdayOf } from '../domain/time/dates.js';
import { field, signIn } from './support/account.js';
import { aSemester, aSession, campusToday, seedDevice, setCampusTime } from './support/device.js';
import { electiveNamed, postReview } from './support/reviews.js';
import { button, expect, shown, test } from './support/test.js';

const ROUTES = readdirSync(new URL('../app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.jsx') && !file.endsWith('_layout.jsx'))
  .map((file) => file.replace(/\(tabs\)\/|\/?index|\.jsx$/g, ''));

const SAVED_PAGE = `<table><tr><td>课程名称<td>星期<td>节次<td>周次<td>地点
  <tr><td>线性代数<td>一<td>1-2<td>1-16<td>教一101<tr><td>书法<td>星期八<td>某节<td>1-4<td></table>`;

/** Gives every list on the device and on the server something to show. */
async function furnish(page, campus) {
  const today = campusToday();
  const token = await campus.tokenOf(campus.student);
  const adminToken = await campus.tokenOf(campus.admin);
  const sessions = ['theory', 'lab', 'computer', 'practice'].map((type, index) => {
    const [startPeriod, endPeriod] = [index + 1, index + 2];
    const name = ['Optics', 'Circuits', 'Databases', '创意写作'][index];
    return aSession({ id: type, name, type, weekday: weekdayOf(today), startPeriod, endPeriod });
  });
  const unscheduled = [{ id: 'trip', name: 'Field trip', type: 'practice', weeks: [4] }];
  const semester = aSemester({ sessions, unscheduled });
  const items = ['08', '15', '16'].map((hour, order) => ({
    ...{ id: hour, title: `Essay ${hour}`, category: 'study', reminderMin: 10, parentTaskId: 'essay', order },
    ...{ start: `${today}T${hour}:00`, end: `${today}T${hour}:30`, done: order === 1 },
  }));
  const deadline = `${today}T22:00`;
  const tasks = [{ id: 'essay', title: 'Essay', deadline, totalMin: 90, chunkMin: 30, state: 'scheduled' }];
  const music = await electiveNamed(campus, 'Music Appreciation');
  const shortlist = [music.id, (await electiveNamed(campus, 'Kunqu')).id];
  const shared = { semester, sessions: [aSession({ name: 'Rowing', startPeriod: 7, endPeriod: 8 })] };
  const { code } = await campus.call('POST', '/shares', { token, body: shared });
  await campus.call('POST', '/feedback', { token, body: { id: 'one', text: 'Bus times, please' } });
  const shift = { fromDate: plusDays(today, 1), toDate: plusDays(today, 2), note: 'Sports day' };
  await campus.call('POST', '/admin/shifts', { token: adminToken, body: shift });
  await postReview({ ...campus, student: campus.admin }, music);
  const [article] = (await campus.call('GET', '/news')).items.filter(({ imageKeys }) => imageKeys.length > 0);
  await setCampusTime(page, `${today}T09:45`);
  const device = { timetable: { semesters: [semester] }, planner: { items, tasks }, electives: { shortlist } };
  return { device, semester, music, shortlist, code, article };
}

/** Each stop is an address, a text that shows once its data has loaded, and steps that each lead to one more view. */
function tour(page, { semester, music, shortlist, code, article }) {
  const tap = (name) => page.getByRole('button', { name }).last().click();
  const dialog = page.getByRole('dialog').last();
  const open = (name) => () => tap(name).then(() => expect(dialog).toBeVisible());
  const instead = (name) => () => button(dialog, 'Close').click().then(open(name));
  const lead = (name, text) => () => tap(name).then(() => expect(shown(page, text).first()).toBeVisible());
  const upload = (name, content, text) => async () => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
    await chooser.setFiles({ name: 'saved', mimeType: 'text/plain', buffer: Buffer.from(content) });
    await expect(shown(page, text).first()).toBeVisible();
  };
  const fill = (values, then) => async () => {
    for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
    await then();
  };
  const typeCode = () => page.getByTestId('otp_input_0').pressSequentially(code).then(open('Preview'));
  const offering = music.offerings.find(({ term }) => term === semester.termKey);
  const essay = { 'Task title': 'Report', 'Total minutes': '120' };
  const catalogue = 'Course code,Course name,Credit\nAR101,Gardens,2\n,Nameless,1';
  return {
    signedOut: [
      ['welcome', 'Start blank'],
      ['account/sign-in', 'Password', lead(/^Sign in$/, 'This is required')],
      ['account/sign-up', 'Invitation code'],
      ['account/recover', 'Recovery code'],
      ['+not-found', 'Nothing here'],
    ],
    signedIn: [
      ['subscribe', 'Paste', typeCode, lead(/^Subscribe$/, 'Unsubscribe'), open('Unsubscribe')],
      ['share', 'Generate code', lead('Generate code', 'Copy code')],
      ['', 'Essay 15'],
      ['timetable', 'Optics', open(/^Rowing/), instead(/Field trip/)],
      ['planner', 'Essay 15', open('Choose a date'), instead(/^Essay 15/), open(/^Reminder/)],
      ['split', 'Task title', fill(essay, lead('Find time', '2 chunks')), open(/, \d\d:\d\d–/)],
      ['news', article.title],
      [`article?id=${article.id}`, article.title],
      ['electives', /\d+ reviews/, open(/^Filters/), instead(/Recommended/)],
      [`elective/${music.id}`, 'Most helpful', open('Report this review')],
      [`elective/${music.id}/review`, 'Workload'],
      [`offering?elective=${music.id}&id=${offering.id}`, 'Optics'],
      ['shortlist', music.name],
      [`compare?ids=${shortlist}`, music.name],
      ['taken', '创意写作'],
      [`course?semester=${semester.id}&id=lab`, 'Circuits'],
      [`session?semester=${semester.id}&id=lab`, 'Course name'],
      ['semesters', semester.name],
      [`semester?id=${semester.id}`, 'First Monday', lead('Bell times', 'Add a period')],
      [
        'import',
        'Not encrypted',
        lead('Use a saved page', 'Choose file'),
        upload('Choose file', SAVED_PAGE, '线性代数'),
      ],
      ['me', 'sample-admin'],
      ['notifications', 'Lecture alerts'],
      ['widgets', 'Databases'],
      ['feedback', 'What could be better?'],
      ['privacy', 'What leaves this device'],
      ['account/reviews', music.name],
      ['account/password', 'New password'],
      ['account/recovery-code', 'Current password'],
      ['account/delete', 'Delete account'],
      ['admin', 'Invitation codes'],
      ['admin?section=news', article.title],
      ['admin?section=catalogue', /\d offering/],
      ['admin?section=reviews', 'Keep visible', open(/^Hide$/)],
      ['admin?section=shifts', 'Sports day', open('New make-up day')],
      ['admin?section=feedback', 'Bus times'],
      ['admin?section=invites', 'Revoke', open('New code')],
      [`admin/article?id=${article.id}`, 'Add images'],
      [`admin/elective?id=${music.id}`, 'Course code', open('Add offering')],
      ['admin/import', 'Choose a file', upload('Choose a file', catalogue, 'Refused rows'), open(/^Columns/)],
    ],
  };
}

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const colourBlind of [false, true]) {
  test(`axe finds nothing serious on any screen in the ${colourBlind ? 'colour-blind' : 'usual'} themes`, async ({
    page,
    campus,
  }) => {
    const furnished = await furnish(page, campus);
    const { signedOut, signedIn } = tour(page, furnished);
    const routeOf = ([address]) => address.split('?')[0].replace(furnished.music.id, '[id]');
    expect(new Set([...signedOut, ...signedIn].map(routeOf)), 'Each route needs a stop in the tour').toEqual(
      new Set(ROUTES),
    );

    const faults = [];
    async function inspect(view) {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      const hasSheet = (await page.getByRole('dialog').count()) > 0;
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
        const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
        if (hasSheet) axe.include('[role=dialog]');
        // Themes differ only in colour, so one of the four gets the rules that are not about it.
        if (colourBlind || colorScheme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block']);
        for (const { id, impact, nodes } of (await axe.analyze()).violations) {
          if (['serious', 'critical'].includes(impact)) faults.push(`${view}, ${colorScheme}, ${id}: ${nodes[0].html}`);
        }
      }
    }
    async function visit(stops) {
      for (const [address, sign, ...steps] of stops) {
        await page.goto(address);
        await expect(shown(page, sign).first(), address).toBeVisible();
        await inspect(`/${address}`);
        for (const [index, step] of steps.entries()) await step().then(() => inspect(`/${address} step ${index + 1}`));
      }
    }

    await seedDevice(page, { ...furnished.device, settings: { colourBlind } });
    await visit(signedOut);
    await signIn(page, campus.admin);
    await visit(signedIn);
    expect(faults).toEqual([]);
  });
}
