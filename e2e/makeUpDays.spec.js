import { aSession, seedSemester, setCampusTime } from './support/device.js';
import { cutBackend, restoreBackend, returnToApp } from './support/network.js';
import { blocks, expect, openTab, shown, test } from './support/test.js';

const [FRIDAY, SUNDAY] = ['2026-10-09', '2026-10-11'];

async function publishShift(page, campus) {
  await seedSemester(page, { startMonday: '2026-09-07', sessions: [aSession({ name: 'Optics', weekday: 5 })] });
  await setCampusTime(page, `${SUNDAY}T07:00`);
  await page.goto('timetable');
  await expect(blocks(page, 5)).toHaveText([/Optics/]);
  const token = await campus.tokenOf(campus.admin);
  const body = { fromDate: FRIDAY, toDate: SUNDAY, note: 'National Day' };
  const { id } = await campus.call('POST', '/admin/shifts', { token, body });
  await page.reload();
  await expect(blocks(page, 7)).toHaveText([/Optics/]);
  return { withdraw: () => campus.call('DELETE', `/admin/shifts/${id}`, { token }) };
}

test('acceptance 5: a shift from Friday to Sunday empties Friday and shows its classes on Sunday', async ({
  page,
  campus,
}) => {
  await publishShift(page, campus);
  await expect(blocks(page, 5)).toHaveCount(0);
  await expect(shown(page, 'National Day')).toBeVisible();
  for (const tab of ['Today', 'Planner']) {
    await openTab(page, tab);
    await expect(shown(page, 'Optics').first()).toBeVisible();
    await expect(shown(page, 'National Day')).toBeVisible();
  }

  await setCampusTime(page, `${FRIDAY}T07:00`);
  await page.goto('');
  await expect(shown(page, 'No classes today')).toBeVisible();
  await expect(shown(page, 'National Day')).toBeVisible();
});

test('a shift holds offline, and goes from a device that had it once its withdrawal is heard', async ({
  page,
  campus,
}) => {
  const { withdraw } = await publishShift(page, campus);
  await withdraw();
  await cutBackend(page);
  await page.reload();
  await expect(blocks(page, 7)).toHaveText([/Optics/]);

  await restoreBackend(page);
  await returnToApp(page);
  await expect(blocks(page, 5)).toHaveText([/Optics/]);
  await expect(blocks(page, 7)).toHaveCount(0);
  await expect(shown(page, 'National Day')).toHaveCount(0);
});

test('a holiday week has one notice, which gives its days as a range and its note once', async ({ page, campus }) => {
  await seedSemester(page, { startMonday: '2026-09-07' });
  await setCampusTime(page, `${FRIDAY}T07:00`);
  const token = await campus.tokenOf(campus.admin);
  const moves = { '2026-10-05': null, '2026-10-06': null, '2026-10-07': null, '2026-10-08': SUNDAY, [FRIDAY]: null };
  for (const [fromDate, toDate] of Object.entries(moves)) {
    await campus.call('POST', '/admin/shifts', { token, body: { fromDate, toDate, note: 'National Day' } });
  }
  await page.goto('timetable');
  await expect(shown(page, 'No classes Mon')).toHaveText(
    'No classes Mon 5 Oct – Wed 7 Oct\nClasses of Thu 8 Oct move to Sun 11 Oct\nNo classes on Fri 9 Oct',
  );
  await expect(page.getByRole('status').filter({ hasText: 'No classes Mon' }).getByText('National Day')).toHaveText(
    'National Day',
  );
});
