import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entry } from '../../dev/seed/builders.js';
import { entrySchema, overlapsAnother } from '../../functions/domain/schedule.js';

const made = (fields) => entry(fields)[1];
const clashes = (fields, existing) => overlapsAnother(made(fields), [made(existing)]);

test('entries overlap when they share a minute of one worker', () => {
  assert.equal(clashes({ startTime: '08:59', endTime: '11:00' }), true);
  assert.equal(clashes({ startTime: '05:00', endTime: '11:00' }), true);
  assert.equal(clashes({ startTime: '09:00', endTime: '11:00' }), false);
  assert.equal(clashes({ workerId: 'other' }), false);
  assert.equal(clashes({ date: '2020-01-01' }), false);
  assert.equal(clashes({}, { status: 'cancelled' }), false);
  assert.equal(clashes({ id: 'same' }, { id: 'same' }), false);
});

test('the end is later than the start', () => {
  for (const endTime of ['06:00', '01:00']) {
    assert.throws(() => entrySchema.validateSync(made({ endTime })), /later than the start/);
  }
});
