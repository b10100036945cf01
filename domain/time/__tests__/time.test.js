import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyMonday, SEEDED } from '../../timetable/__tests__/builders.js';
import { dateInWeek, weekIndex } from '../../timetable/semester.js';
import { campusMoment, instantOf } from '../campusTime.js';
import { minutesBetween, plusMinutes } from '../clock.js';
import { daysBetween, isCalendarDate, mondayOf, plusDays, weekdayOf } from '../dates.js';

// Santiago skips midnight, Lord Howe moves by half an hour, and the last two are a day apart.
const ZONES = [
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

for (const zone of ZONES) {
  test(`dates and weeks do not depend on a device in ${zone}`, () => {
    process.env.TZ = zone;
    fc.assert(
      fc.property(anyMonday, fc.integer({ min: -400, max: 400 }), (startMonday, days) => {
        const inUtc = new Date(Date.parse(startMonday) + days * 86_400_000);
        const date = inUtc.toISOString().slice(0, 10);
        assert.equal(plusDays(startMonday, days), date);
        assert.equal(daysBetween(startMonday, date), days);
        assert.equal(weekdayOf(date), inUtc.getUTCDay() || 7);
        const week = weekIndex({ startMonday }, date);
        assert.equal(week, Math.floor(days / 7) + 1);
        assert.equal(dateInWeek({ startMonday }, week, weekdayOf(date)), date);
        assert.equal(mondayOf(date), dateInWeek({ startMonday }, week, 1));
      }),
      SEEDED,
    );
    assert.equal(campusMoment(Date.parse('2027-01-03T16:00Z'), 'Asia/Shanghai'), '2027-01-04T00:00');
  });

  test(`a campus in ${zone} turns a moment back into an instant that shows it`, () => {
    fc.assert(
      fc.property(fc.integer({ min: 29_000_000, max: 31_000_000 }), (minute) => {
        const moment = campusMoment(minute * 60_000, zone);
        assert.equal(campusMoment(instantOf(moment, zone), zone), moment);
      }),
      SEEDED,
    );
  });
}

test('a skipped time moves forward and a repeated time takes its first showing', () => {
  assert.equal(instantOf('2027-03-14T02:30', 'America/New_York'), Date.parse('2027-03-14T03:30-04:00'));
  assert.equal(instantOf('2027-03-14T08:00', 'America/New_York'), Date.parse('2027-03-14T08:00-04:00'));
  assert.equal(instantOf('2027-11-07T01:30', 'America/New_York'), Date.parse('2027-11-07T01:30-04:00'));
});

test('minutes carry across midnight', () => {
  assert.equal(plusMinutes('2027-01-01T00:10', -30), '2026-12-31T23:40');
  assert.equal(minutesBetween('2026-12-31T23:40', '2027-01-01T00:10'), 30);
});

test('only real dates are calendar dates', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1'].map(isCalendarDate), [
    true,
    false,
    false,
    false,
  ]);
});
