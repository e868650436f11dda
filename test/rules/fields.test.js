import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, day, entry, farm, feeding, leave, session } from '../../dev/seed/builders.js';
import { devicesOf } from '../../functions/domain/documents.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { changed, clientOf, server } from './rig.js';

const owner = clientOf('worker', 'worker');
const TOO_LONG = 'x'.repeat(LIMITS.noteLength + 1);
const CLOSED_FARM = farm({ id: 'closed', name: 'Closed', active: false });

/** Shows that a write passes, and that it is refused with any one of these changes. */
function onlyAsIs(name, { before = [], document, along = [] }, wrongs) {
  const wronglyTyped = Object.keys(document[1]).map((field) => ({
    [field]: field === 'receipt' ? 1 : { odd: 1 },
  }));
  const missing = Object.keys(document[1]).map((field) => ({ [field]: undefined }));

  test(name, async () => {
    await server.reset([CLOSED_FARM, ...before]);
    for (const wrong of [
      ...wrongs,
      { unknown: 1 },
      { id: 'another' },
      ...wronglyTyped,
      ...missing,
    ]) {
      assert.equal(
        await owner.writeRaw(document, wrong, ...along),
        false,
        `${Object.entries(wrong)} passed`,
      );
    }
    assert.equal(await owner.writeRaw(document, {}, ...along), true);
  });
}

const BAD_DATES = [{ date: '2027-02-30' }, { date: '7 January' }];
const BAD_WORK = [{ workerId: 'other' }, { locked: true }, { farmId: 'a/b' }, ...BAD_DATES];
const BAD_ENTRY = [
  ...BAD_DATES,
  ...[
    { workerId: 'other' },
    { createdBy: 'other' },
    { acknowledged: true },
    { changedByWorker: false },
  ],
  ...[
    { plannerRevision: 9 },
    { workerRevision: 0 },
    { status: 'cancelled' },
    { status: 'in_progress' },
  ],
  ...[{ farmId: 'closed' }, { farmId: 'missing' }, { taskType: 'shearing' }],
  ...[{ endTime: '06:00' }, { endTime: '24:00' }, { note: TOO_LONG }],
];

const planned = entry();
const flagged = changed(planned, { changedByWorker: true, workerRevision: 1 });
onlyAsIs(
  'adding an entry',
  { document: changed(flagged, { createdBy: 'worker', plannerRevision: 0 }) },
  BAD_ENTRY,
);
onlyAsIs(
  'editing an entry',
  { before: [planned], document: changed(flagged, { farmId: 'rietland' }) },
  BAD_ENTRY,
);

const started = { status: 'in_progress', farmId: 'closed' };
onlyAsIs(
  'editing a started entry at a deactivated farm',
  { before: [changed(planned, started)], document: changed(flagged, started) },
  [{ farmId: 'rietland' }, { taskType: 'milking' }],
);

const request = leave({ startDate: '2027-02-12', endDate: '2027-02-15' });
const DECISION = [{ status: 'approved' }, { decidedBy: 'planner' }, { decisionComment: 'Fine' }];
onlyAsIs('requesting leave', { document: request }, [
  ...DECISION,
  ...[
    { workerId: 'other' },
    { workingDays: 1 },
    { halfDay: true, workingDays: 1 },
    { type: 'sick' },
  ],
  ...[{ endDate: '2027-02-11', workingDays: 0 }, { reason: TOO_LONG }],
]);
onlyAsIs(
  'withdrawing leave',
  { before: [request], document: changed(request, { status: 'withdrawn' }) },
  [...DECISION, { reason: 'New' }],
);

const fed = feeding({ start: '06:10', end: '06:55', pit: false });
const BAD_FEEDING = [
  ...BAD_WORK,
  ...[{ workedMinutes: 46 }, { workedMinutes: 44 }, { pausedSeconds: 31 }, { pausedSeconds: -1 }],
  ...[
    { endAt: new Date(at(day(), '06:05')) },
    { endAt: new Date(at(day(), '06:05')), workedMinutes: -5 },
  ],
  ...[
    { endAt: null },
    { mixedSilagePit: null },
    { isContractFeeding: false },
    { status: 'running' },
  ],
  ...[{ note: TOO_LONG }, { pauses: Array(LIMITS.pausesPerRecord + 1).fill({}) }],
];
onlyAsIs('adding a feeding record', { document: fed }, BAD_FEEDING);
onlyAsIs(
  'correcting a feeding record',
  { before: [fed], document: changed(fed, { note: 'Late' }) },
  [...BAD_FEEDING, { farmId: 'rietland' }, { isContractFeeding: false, mixedSilagePit: null }],
);
onlyAsIs('starting a timer', { document: feeding({ end: null }) }, [
  { workedMinutes: 5 },
  { mixedSilagePit: true },
  { status: 'stopped' },
]);

const [empty] = session({ id: 'session', status: 'open', cows: [] });
const [ofOne, cow] = session({ id: 'session', status: 'open' });
onlyAsIs('starting a session', { document: empty }, [
  ...BAD_WORK,
  { cowCount: 1 },
  { status: 'finished' },
]);
onlyAsIs('counting a cow', { before: [empty], document: ofOne, along: [cow] }, [
  ...BAD_WORK,
  ...[{ cowCount: 2 }, { rowIds: ['another'] }, { blockCount: 5 }, { bandageCount: 2 }],
  ...[{ farmId: 'rietland' }, { date: '2020-01-01' }],
]);
onlyAsIs('adding a cow', { before: [empty], document: cow, along: [ofOne] }, [
  ...[
    { cowId: 'NL1' },
    { cowId: 'nl1234' },
    { cowId: '1234567890123456' },
    { sessionId: 'another' },
  ],
  ...[{ claws: ['XX'] }, { claws: ['LF', 'LF'] }, { blockedClaws: ['LF'] }],
  ...[{ findings: [] }, { findings: ['none', 'sole_ulcer'] }, { findings: ['mastitis'] }],
  ...[{ lameScore: 0 }, { lameScore: 6 }, { lameScore: 1.5 }, { note: TOO_LONG }],
]);

onlyAsIs(
  'writing a receipt',
  { document: [devicesOf('worker'), { id: 'phone', receipt: {}, commitCount: 1 }] },
  [{ pushToken: 'token' }],
);
