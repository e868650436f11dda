import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entry, farm, feeding, leave, session, user } from '../../dev/seed/builders.js';
import {
  devicesOf,
  LOCKED_PERIODS,
  SIGN_IN_CODES,
  USERS,
} from '../../functions/domain/documents.js';
import { AGENCY } from '../support/server.js';
import { changed, clientOf, deletion, server } from './rig.js';

const [worker, , planner] = AGENCY;
const owner = clientOf('worker', 'worker');
const office = clientOf('planner', 'planner');

// Everyone tries the same requests on the documents of "worker", so only the caller differs.
const CALLERS = {
  'signed out': { client: clientOf(null) },
  owner: { client: owner },
  'another worker': { client: clientOf('other', 'worker') },
  planner: { client: office },
  'deactivated worker': { client: owner, agency: [...AGENCY, changed(worker, { active: false })] },
  'deactivated planner': {
    client: office,
    agency: [...AGENCY, changed(planner, { active: false })],
  },
  'no agency user': { client: clientOf('stranger') },
  'no agency user, with a claim': { client: clientOf('stranger', 'planner') },
  'a worker with a planner claim': { client: clientOf('other', 'planner') },
};

const [emptySession] = session({ id: 'session', status: 'open', cows: [] });
const [sessionOfOne, cow] = session({ id: 'session', status: 'open' });
const device = [devicesOf('worker'), { id: 'phone', receipt: {}, commitCount: 1 }];
const officeDevice = [devicesOf('planner'), { id: 'phone', pushToken: 'token' }];

const ALL = 'get list create update delete';
const READ = 'get list';
const owned = (document, update, rights = ALL) => ({
  document,
  update,
  filter: [['workerId', '==', 'worker']],
  allowed: { owner: rights, planner: READ },
});

const COLLECTIONS = {
  users: {
    document: worker,
    created: user({ id: 'stranger' }),
    update: { fullName: 'Changed' },
    allowed: { owner: 'get', 'deactivated worker': 'get', planner: READ },
  },
  "a worker's devices": { document: device, update: { commitCount: 2 }, allowed: { owner: ALL } },
  "a planner's devices": {
    document: officeDevice,
    update: { pushToken: 'new' },
    allowed: { planner: ALL },
  },
  farms: {
    document: farm({ id: 'third', name: 'Eikenhof' }),
    update: { name: 'Changed' },
    allowed: { owner: READ, 'another worker': READ, planner: READ },
  },
  scheduleEntries: owned(
    entry({ createdBy: 'worker', changedByWorker: true, plannerRevision: 0, workerRevision: 1 }),
    { note: 'Changed', workerRevision: 2 },
  ),
  leaveRequests: owned(leave(), { status: 'withdrawn' }, 'get list create update'),
  trimmingSessions: owned(emptySession, { updatedAt: 5000 }),
  feedingRecords: owned(feeding(), { note: 'Changed' }, 'get list create update'),
  treatedCows: {
    document: cow,
    parent: { with: [sessionOfOne], without: [emptySession] },
    update: { lameScore: 2 },
    allowed: { owner: ALL, planner: READ },
  },
  lockedPeriods: {
    document: [LOCKED_PERIODS, { id: 'period', from: '2027-01-01', to: '2027-01-31' }],
    update: { to: '2027-01-02' },
    allowed: { planner: READ },
  },
  signInCodes: {
    document: [SIGN_IN_CODES, { id: 'worker' }],
    update: { sendTimes: [] },
    allowed: {},
  },
  'an unknown collection': {
    document: ['other', { id: 'worker', workerId: 'worker' }],
    update: {},
    allowed: {},
  },
};

async function rightsOf({ client, agency = AGENCY }, subject) {
  const {
    document,
    created = document,
    update,
    filter = [],
    parent = { with: [], without: [] },
  } = subject;
  const [path, { id }] = document;
  const seed = (documents) => server.reset(agency, documents);
  const results = {};

  await seed([...parent.with, document]);
  results.get = await client.get(path, id);
  results.list = await client.list(path, ...filter);
  const updated = await client.write(changed(document, update));
  const deleted = await client.write(deletion(document), ...parent.without);
  await seed(parent.without);
  Object.assign(results, {
    create: await client.write(created, ...parent.with),
    update: updated,
    delete: deleted,
  });

  return Object.keys(results)
    .filter((operation) => results[operation])
    .join(' ');
}

for (const [name, subject] of Object.entries(COLLECTIONS)) {
  test(`access to ${name}`, async () => {
    const found = {};
    for (const [who, caller] of Object.entries(CALLERS)) {
      const rights = await rightsOf(caller, subject);
      if (rights) found[who] = rights;
    }
    assert.deepEqual(found, subject.allowed);
  });
}

test('a worker lists only their own documents, and cannot raise their own role', async () => {
  await server.reset();
  for (const { document, filter } of Object.values(COLLECTIONS)) {
    if (filter) assert.equal(await owner.list(document[0]), false, document[0]);
  }
  assert.equal(await owner.write(changed(worker, { role: 'planner' })), false);
  assert.equal((await server.read(USERS, 'worker')).role, 'worker');
});

test('an account with no agency user cannot write documents of its own', async () => {
  await server.reset();
  const own = (workerId) => clientOf(workerId, 'worker').write(feeding({ workerId }));
  assert.deepEqual([await own('other'), await own('stranger')], [true, false]);
});
