import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entry, farm, leave, user } from '../../dev/seed/builders.js';
import { ENTRIES, LEAVE, USERS } from '../../functions/domain/documents.js';
import { createUser, setUserActive } from '../../functions/handlers/directory.js';
import { decideLeave } from '../../functions/handlers/leave.js';
import { acknowledgeEntry, cancelEntry, saveEntry } from '../../functions/handlers/planning.js';
import { openServer } from '../support/server.js';

const server = openServer('demo-handlers');
const id = 'one';
const save = (fields) => server.run(saveEntry, entry(fields)[1]);

async function onlyOneSucceeds(calls, message) {
  const refused = (await Promise.allSettled(calls)).filter(({ reason }) => reason);
  assert.equal(refused.length, 1);
  assert.match(refused[0].reason.message, message);
}

test('two planners saving overlapping entries at once get one entry', async () => {
  await server.reset();
  await onlyOneSucceeds(
    [save({ isNew: true }), save({ isNew: true, startTime: '08:00' })],
    /^Overlaps another entry$/,
  );
  assert.equal((await server.all(ENTRIES)).length, 1);
});

test('repeating a save adds nothing, and editing a deleted entry does not bring it back', async () => {
  await server.reset();
  await save({ id, isNew: true });
  await save({ id, isNew: true });
  await assert.rejects(save({ id: 'deleted', workerId: 'other' }), /no longer exists/);
  assert.equal((await server.all(ENTRIES)).length, 1);
});

test('reassigning replaces the entry with a new one', async () => {
  await server.reset([entry({ id })]);
  const saved = await save({ id, workerId: 'other' });
  assert.notEqual(saved.id, id);
  assert.deepEqual(
    (await server.all(ENTRIES)).map((one) => [one.id, one.workerId]),
    [[saved.id, 'other']],
  );
});

test('new work goes to active workers at active farms', async () => {
  await server.reset([
    user({ id: 'left', active: false }),
    farm({ id: 'closed', name: 'Closed', active: false }),
  ]);
  for (const workerId of ['left', 'planner', 'nobody'])
    await assert.rejects(save({ isNew: true, workerId }), /active worker/);
  await assert.rejects(save({ isNew: true, farmId: 'closed' }), /no longer active/);
});

test('a started entry keeps its worker, farm and task, and cannot be cancelled', async () => {
  await server.reset([entry({ id, status: 'in_progress' })]);
  for (const change of [{ workerId: 'other' }, { farmId: 'rietland' }, { taskType: 'milking' }]) {
    await assert.rejects(save({ id, ...change }), /has started/);
  }
  await assert.rejects(server.run(cancelEntry, { id }), /already started/);
  await save({ id, endTime: '10:00' });
  const { status, endTime, plannerRevision } = await server.read(ENTRIES, id);
  assert.deepEqual([status, endTime, plannerRevision], ['in_progress', '10:00', 2]);
});

test('an acknowledgement covers only the version that the planner saw', async () => {
  const changed = entry({ id, changedByWorker: true, workerRevision: 2 });
  await server.reset([changed]);
  await assert.rejects(
    server.run(acknowledgeEntry, { id, workerRevision: 1 }),
    /changed this entry again/,
  );
  await server.run(acknowledgeEntry, { id, workerRevision: 2 });
  assert.deepEqual(await server.read(ENTRIES, id), { ...changed[1], acknowledged: true });
});

test('a decision is final against a second planner, and a withdrawal against any', async () => {
  await server.reset([leave({ id }), leave({ id: 'gone', status: 'withdrawn' })]);
  const decide = (status, key = id) =>
    server.run(decideLeave, { id: key, status, decisionComment: status });
  await onlyOneSucceeds([decide('approved'), decide('rejected')], /was already/);
  const { status, decisionComment } = await server.read(LEAVE, id);
  assert.equal(decisionComment, status);
  await assert.rejects(decide('approved', 'gone'), /already withdrawn/);
});

test('the same days are not approved twice', async () => {
  await server.reset([leave({ id }), leave({ status: 'approved' })]);
  await assert.rejects(server.run(decideLeave, { id, status: 'approved' }), /already approved/);
});

test('an address is taken once, whatever its case', async () => {
  await server.reset();
  const add = (email) => server.run(createUser, { email, fullName: 'New', role: 'worker' });
  await onlyOneSucceeds(
    [add('new@example.org'), add('NEW@Example.org ')],
    /already has an account/,
  );
});

test('two planners cannot deactivate each other at once', async () => {
  await server.reset([user({ id: 'second', role: 'planner' })]);
  const calls = ['planner', 'second'].map((key) =>
    server.run(setUserActive, { id: key, active: false }),
  );
  await onlyOneSucceeds(calls, /last active planner/);
  assert.equal(
    (await server.all(USERS)).filter((one) => one.role === 'planner' && one.active).length,
    1,
  );
});
