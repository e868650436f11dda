import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { getAuth } from 'firebase-admin/auth';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOOPBACK, PORTS, PROJECT_ID, REGION } from '../../dev/project.js';
import { day, entry, feeding, leave, user } from '../../dev/seed/builders.js';
import { ENTRIES, FARMS, FEEDINGS, LEAVE, USERS } from '../../functions/domain/documents.js';
import { disconnectAll } from '../support/clients.js';
import { openServer } from '../support/server.js';

const server = openServer();
after(disconnectAll);

async function callerAs(userId, role) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test' }, userId);
  const auth = initializeAuth(app);
  const functions = getFunctions(app, REGION);
  connectAuthEmulator(auth, `http://${LOOPBACK}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, LOOPBACK, PORTS.functions);
  if (role)
    await signInWithCustomToken(
      auth,
      await getAuth(server.app).createCustomToken(userId, { role }),
    );
  return { auth, call: async (name, data) => (await httpsCallable(functions, name)(data)).data };
}

const signedOut = await callerAs('nobody');
const worker = await callerAs('worker', 'worker');
const former = await callerAs('former', 'planner');
const planner = await callerAs('planner', 'planner');

const id = 'one';
const DOCUMENTS = [
  user({ id: 'former', role: 'planner', active: false }),
  ...[entry({ id }), leave({ id }), feeding({ id })],
];
const period = { from: day(), to: day() };
const fieldOf = (path, key, name) => async () => (await server.read(path, key))?.[name];

// For each callable: good input, what makes it bad, how to see its effect, and that effect.
const CALLABLES = {
  saveEntry: [
    entry({ id, note: ' Gate code 12 ' })[1],
    { endTime: '05:00' },
    fieldOf(ENTRIES, id, 'note'),
    'Gate code 12',
  ],
  cancelEntry: [{ id }, { id: '../users/worker' }, fieldOf(ENTRIES, id, 'status'), 'cancelled'],
  deleteEntry: [{ id }, { id: 'one/cows/two' }, fieldOf(ENTRIES, id, 'id'), undefined],
  acknowledgeEntry: [
    { id, workerRevision: 0 },
    { workerRevision: 'x' },
    fieldOf(ENTRIES, id, 'acknowledged'),
    true,
  ],
  decideLeave: [
    { id, status: 'rejected', decisionComment: 'No' },
    { decisionComment: ' ' },
    fieldOf(LEAVE, id, 'status'),
    'rejected',
  ],
  lockPeriod: [period, { to: day(93) }, fieldOf(FEEDINGS, id, 'locked'), true],
  totalRecords: [period, { to: day(-1) }, ({ farms }) => farms[0].plainMinutes, 60],
  createUser: [
    { fullName: 'New', email: ' New@Example.org', role: 'worker' },
    { role: 'owner' },
    (created) => fieldOf(USERS, created.id, 'email')(),
    'new@example.org',
  ],
  setUserActive: [
    { id: 'other', active: false },
    { active: 'maybe' },
    fieldOf(USERS, 'other', 'active'),
    false,
  ],
  saveFarm: [
    { id, name: '🐄'.repeat(60), town: 'Ommen', active: false },
    { name: 'x'.repeat(121) },
    fieldOf(FARMS, id, 'active'),
    true,
  ],
  setFarmActive: [
    { id: 'farm', active: false },
    { id: {} },
    fieldOf(FARMS, 'farm', 'active'),
    false,
  ],
};

const everything = () => Promise.all([USERS, FARMS, ENTRIES, LEAVE, FEEDINGS].map(server.all));
const refusedWith = (code, call) => assert.rejects(call, { code: `functions/${code}` });

for (const [name, [input, fault, observe, effect]] of Object.entries(CALLABLES)) {
  test(`${name} works only for an active planner with good input`, async () => {
    await server.reset(DOCUMENTS);
    const before = await everything();
    await refusedWith('unauthenticated', signedOut.call(name, input));
    await refusedWith('permission-denied', worker.call(name, input));
    await refusedWith('permission-denied', former.call(name, input));
    for (const bad of [{ ...input, ...fault }, null, 'text', []]) {
      await refusedWith('invalid-argument', planner.call(name, bad));
    }
    assert.deepEqual(await everything(), before);
    assert.equal(await observe(await planner.call(name, input)), effect);
  });
}

test('requestCode and verifyCode go by the address, whoever calls', async () => {
  await server.reset(DOCUMENTS);
  const email = 'Planner@Example.org ';
  for (const { call } of [signedOut, worker, former]) {
    await refusedWith('invalid-argument', call('requestCode', { email: 'planner' }));
    await refusedWith('invalid-argument', call('verifyCode', { email, code: 'abcdef' }));
    await assert.rejects(
      call('requestCode', { email: 'former@example.org' }),
      ({ details }) => details.reason === 'unknown account',
    );

    await call('requestCode', { email });
    const { token } = await call('verifyCode', {
      email,
      code: ` ${await server.lastCodeFor('planner@example.org')} `,
    });
    const { auth } = await callerAs(token);
    const { claims } = await (await signInWithCustomToken(auth, token)).user.getIdTokenResult();
    assert.deepEqual([claims.sub, claims.role], ['planner', 'planner']);
  }
});
