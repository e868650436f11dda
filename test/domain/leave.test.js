import assert from 'node:assert/strict';
import { test } from 'node:test';
import { leaveSchema, workingDays } from '../../functions/domain/leave.js';

const days = (startDate, endDate = startDate, halfDay = false) =>
  workingDays(
    leaveSchema.validateSync(
      { type: 'holiday', startDate, endDate, halfDay },
      { context: { today: '2027-02-12' } },
    ),
  );

test('Monday to Friday count, also across a clock change', () => {
  assert.equal(days('2027-02-12', '2027-02-16'), 3);
  assert.equal(days('2027-03-22', '2027-04-04'), 10);
  assert.equal(days('2027-02-13', '2027-02-14'), 0);
});

test('a half day is 0.5 on a Friday, 0 on a Saturday, and refused over several days', () => {
  assert.equal(days('2027-02-12', '2027-02-12', true), 0.5);
  assert.equal(days('2027-02-13', '2027-02-13', true), 0);
  assert.throws(() => days('2027-02-12', '2027-02-15', true), /single day/);
});

test('dates are real, in order, not past, and at most 366 days', () => {
  assert.throws(() => days('2027-02-11'), /past/);
  assert.throws(() => days('2027-02-30'), /Choose a date/);
  assert.throws(() => days('2027-02-16', '2027-02-15'), /before the first day/);
  assert.equal(days('2027-02-12', '2028-02-12'), 261);
  assert.throws(() => days('2027-02-12', '2028-02-13'), /at most 366 days/);
});
