import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { entry, user } from '../../dev/seed/builders.js';
import { devicesOf } from '../../functions/domain/documents.js';
import { notifyPlanners } from '../../functions/handlers/notices.js';
import { messagingPusher } from '../../functions/services/push.js';
import { openServer } from '../support/server.js';

const server = openServer('demo-handlers');
const device = (userId, pushToken) => [devicesOf(userId), { id: pushToken, pushToken }];

beforeEach(() =>
  server.reset([
    user({ id: 'second', role: 'planner' }),
    user({ id: 'former', role: 'planner', active: false }),
    ...[
      device('planner', 'busy'),
      device('planner', 'dead'),
      device('second', 'live'),
      device('former', 'old'),
    ],
  ]),
);

const ERRORS = {
  dead: 'messaging/registration-token-not-registered',
  busy: 'messaging/server-unavailable',
};

// Answers as firebase-admin's BatchResponse does. No emulator exists for messaging.
async function tokensNotified(before, after) {
  const sent = [];
  async function sendEachForMulticast({ tokens }) {
    sent.push(...tokens);
    return {
      responses: tokens.map((token) =>
        ERRORS[token] ? { error: { code: ERRORS[token] } } : { success: true },
      ),
    };
  }
  await notifyPlanners(
    { before, after },
    { store: server.store, sendPush: messagingPusher({ sendEachForMulticast }) },
  );
  return sent.sort();
}

const [, planned] = entry();
const changed = { ...planned, changedByWorker: true, workerRevision: 1 };

test("a worker's change reaches each active planner's phones once, and dead tokens go", async () => {
  assert.deepEqual(await tokensNotified(planned, changed), ['busy', 'dead', 'live']);
  assert.deepEqual(await tokensNotified(undefined, changed), ['busy', 'live']);
});

test('acknowledgements, status moves, office edits and deletions notify no one', async () => {
  for (const change of [
    { acknowledged: true },
    { status: 'in_progress' },
    { note: 'New', plannerRevision: 2 },
  ]) {
    assert.deepEqual(await tokensNotified(changed, { ...changed, ...change }), []);
  }
  assert.deepEqual(await tokensNotified(undefined, planned), []);
  assert.deepEqual(await tokensNotified(changed, undefined), []);
});
