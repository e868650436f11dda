import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feeding, session } from '../../dev/seed/builders.js';
import { recordsByWeek } from '../../functions/domain/records.js';
import { formatWeek } from '../../src/utils/formatTime.js';

test('weeks are ISO weeks of the local date, newest first', () => {
  const records = [
    feeding({ date: '2026-12-31' }),
    feeding({ date: '2027-01-04', start: '00:20', end: '00:50' }),
    feeding({ date: '2027-01-03', end: '06:45' }),
    feeding({ date: '2027-01-05', end: null }),
    session({ date: '2027-01-01' })[0],
  ].map(([, record]) => record);

  assert.deepEqual(
    recordsByWeek(records).map(({ monday, minutes, cows }) => [formatWeek(monday), minutes, cows]),
    [
      ['Week 1', 30, 0],
      ['Week 53', 105, 1],
    ],
  );
});
