import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entry, feeding, leave, session } from '../../dev/seed/builders.js';
import { changed, clientOf, deletion, server } from './rig.js';

const owner = clientOf('worker', 'worker');

async function passes(before, ...writes) {
  await server.reset(before);
  return owner.write(...writes);
}

async function allowedMoves(statuses, documentIn) {
  const moves = [];
  for (const from of statuses) {
    for (const to of statuses.filter((status) => status !== from)) {
      if (await passes([documentIn(from)], documentIn(to))) moves.push(`${from} > ${to}`);
    }
  }
  return moves;
}

const id = 'one';

test("an entry's status moves", async () => {
  assert.deepEqual(
    await allowedMoves(['planned', 'in_progress', 'done', 'cancelled'], (status) =>
      entry({ id, status }),
    ),
    ['planned > in_progress', 'in_progress > planned', 'in_progress > done'],
  );
});

test("a leave request's status moves", async () => {
  const statuses = ['pending', 'approved', 'rejected', 'withdrawn'];
  assert.deepEqual(await allowedMoves(statuses, (status) => leave({ id, status })), [
    'pending > withdrawn',
  ]);
});

test("a session's status moves", async () => {
  assert.deepEqual(
    await allowedMoves(['open', 'finished'], (status) => session({ id, status })[0]),
    ['open > finished'],
  );
});

test("a timer's status moves", async () => {
  const timerIn = (status) => feeding(status === 'stopped' ? { id } : { id, status, end: null });
  assert.deepEqual(await allowedMoves(['running', 'paused', 'stopped'], timerIn), [
    'running > paused',
    'running > stopped',
    'paused > running',
    'paused > stopped',
  ]);
});

test('a worker deletes only an entry that they made and have not started', async () => {
  const mayDelete = (fields) =>
    passes([entry({ id, createdBy: 'worker', ...fields })], deletion(entry({ id })));
  assert.equal(await mayDelete(), true);
  for (const fields of [
    { createdBy: 'planner' },
    { status: 'in_progress' },
    { status: 'done' },
    { status: 'cancelled' },
  ]) {
    assert.equal(await mayDelete(fields), false);
  }
});

test('a cancelled entry is read-only', async () => {
  const edit = { note: 'Changed', changedByWorker: true, workerRevision: 1 };
  const mayEdit = (status) => passes([entry({ id, status })], entry({ id, status, ...edit }));
  assert.deepEqual([await mayEdit('done'), await mayEdit('cancelled')], [true, false]);
});

test("a locked record can be neither changed nor unlocked, and another's cannot be taken", async () => {
  for (const record of [feeding(), session()[0]]) {
    const edited = changed(record, { updatedAt: 5000 });
    const locked = changed(record, { locked: true });
    assert.equal(await passes([record], edited), true);
    assert.equal(await passes([locked], changed(edited, { locked: true })), false);
    assert.equal(await passes([locked], edited), false);
    assert.equal(await passes([changed(record, { workerId: 'other' })], edited), false);
  }
});

test("cows under a locked or another's session cannot be added, edited or deleted", async () => {
  const [head, cow] = session();
  const without = changed(head, { rowIds: ['another'] });
  const rights = async (fields) => [
    await passes([changed(head, fields)], cow),
    await passes([changed(head, fields), cow], changed(cow, { lameScore: 3 })),
    await passes([changed(without, fields), cow], deletion(cow)),
  ];
  assert.deepEqual(await rights({}), [true, true, true]);
  assert.deepEqual(await rights({ locked: true }), [false, false, false]);
  assert.deepEqual(await rights({ workerId: 'other' }), [false, false, false]);
});

test('rows and their session change together', async () => {
  const [head, cow] = session();
  assert.equal(await passes([], head, cow), true);
  assert.equal(await passes([], cow), false);
  assert.equal(await passes([head, cow], deletion(cow)), false);
  assert.equal(await passes([head, cow], deletion(head)), false);
});
