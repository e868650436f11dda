import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { entry, feeding, leave, session } from '../../dev/seed/builders.js';
import { shiftDate } from '../../functions/domain/calendar.js';
import { FEEDINGS } from '../../functions/domain/documents.js';
import { noteField } from '../../functions/domain/fields.js';
import { leaveDatesSchema } from '../../functions/domain/leave.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { clientOf, server } from './rig.js';

const owner = clientOf('worker', 'worker');
before(() => server.reset());

test('the longest note that a form accepts is stored whole, in any script', async () => {
  for (const unit of ['x', 'é', 'e\u0301', '牛', '🐄', '👩‍🌾', 'a\u0000', 'a\ud83d']) {
    const note = noteField().validateSync(
      unit.repeat(LIMITS.noteLength / noteField().cast(unit).length),
    );
    assert.equal(note.length, LIMITS.noteLength);
    const record = feeding({ note });
    const own = entry({
      note,
      createdBy: 'worker',
      changedByWorker: true,
      plannerRevision: 0,
      workerRevision: 1,
    });
    assert.equal(
      await owner.write(
        record,
        own,
        leave({ reason: note }),
        ...session({ cows: [{ cowId: '1', note }] }),
      ),
      true,
      unit,
    );
    assert.equal((await server.read(FEEDINGS, record[1].id)).note, note);
  }
});

test('the rules stop where the app does on cows and pauses', async () => {
  const withCows = (cowCount) =>
    session({ cowCount, rowIds: Array.from({ length: cowCount }, (_, row) => `${row}`) })[0];
  const withPauses = (count) =>
    feeding({ end: null, pauses: Array(count).fill({ from: 0, to: 0 }) });
  for (const [build, limit] of [
    [withCows, LIMITS.cowsPerSession],
    [withPauses, LIMITS.pausesPerRecord],
  ]) {
    assert.deepEqual(
      [await owner.write(build(limit)), await owner.write(build(limit + 1))],
      [true, false],
    );
  }
});

test('form and rules agree on leave dates and working days', async () => {
  const length = fc.oneof(fc.integer({ min: -1, max: 9 }), fc.integer({ min: 364, max: 367 }));
  const agrees = async (offset, extraDays, halfDay) => {
    const startDate = shiftDate('2027-01-01', offset);
    const dates = { startDate, endDate: shiftDate(startDate, extraDays), halfDay };
    assert.equal(await owner.write(leave(dates)), leaveDatesSchema.isValidSync(dates));
  };
  const examples = [
    [0, 0, true],
    [1, 0, true],
    [0, 365, false],
    [0, 366, false],
  ];
  await fc.assert(fc.asyncProperty(fc.nat(2000), length, fc.boolean(), agrees), {
    seed: 7,
    numRuns: 120,
    examples,
  });
});

test('the rules accept the minutes that the app works out, at every second of a minute', async () => {
  const [, { startAt }] = feeding();
  const records = Array.from({ length: 61 }, (_, second) =>
    feeding({ endAt: startAt + 1000 * (second + 1) }),
  );
  assert.equal(await owner.write(...records), true);
});
