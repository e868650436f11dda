import { cow, day } from '../../dev/seed/builders.js';
import { cowsOf, ENTRIES, FEEDINGS, LEAVE, SESSIONS } from '../../functions/domain/documents.js';
import { workerMayDelete } from '../../functions/domain/schedule.js';
import * as feeding from '../../src/sync/commands/feedingCommands.js';
import * as leave from '../../src/sync/commands/leaveCommands.js';
import * as schedule from '../../src/sync/commands/scheduleCommands.js';
import * as trimming from '../../src/sync/commands/trimmingCommands.js';

// A tap gets `pick(path, fits)` over what the phone shows, a random number, and a note that no other
// tap has. It gives its command and what the server must then hold: some fields, or null for nothing.

const has =
  (...statuses) =>
  (record) =>
    statuses.includes(record.status);

function slot(dice, note) {
  const hour = String(dice % 24).padStart(2, '0');
  const times = { date: day(dice % 5), startTime: `${hour}:00`, endTime: `${hour}:45` };
  return { farmId: 'farm', taskType: 'feeding', ...times, note };
}

function treatment(dice, note) {
  const claws = ['LF', 'RH'].slice(dice % 3);
  return { claws, blockedClaws: claws, bandage: dice % 2 === 0, note };
}

function pickCow(pick) {
  const session = pick(SESSIONS, (one) => one.cowCount && !one.locked);
  return [session, pick(cowsOf(session.id), ({ id }) => session.rowIds.includes(id))];
}

export const WORKER_TAPS = {
  addEntry: ({ dice, note }) => [schedule.saveEntry(null, slot(dice, note)), slot(dice, note)],
  editEntry({ pick, dice, note }) {
    const seen = pick(ENTRIES);
    return [schedule.saveEntry(seen, slot(dice, note)), slot(dice, note), seen];
  },
  deleteEntry: ({ pick }) => [schedule.deleteEntry(pick(ENTRIES, workerMayDelete)), null],

  requestLeave({ dice, note }) {
    const dates = { startDate: day(dice % 300), endDate: day(dice % 300), halfDay: false };
    const fields = { type: 'holiday', reason: note, ...dates };
    return [leave.requestLeave(fields), fields];
  },
  withdrawLeave: ({ pick }) => [
    leave.withdrawLeave(pick(LEAVE, has('pending'))),
    { status: 'withdrawn' },
  ],

  startTimer({ pick }) {
    const entry = pick(ENTRIES, has('planned'));
    return [feeding.startFeeding(entry), { scheduleEntryId: entry.id }];
  },
  pause: ({ pick }) => [
    feeding.pauseFeeding(pick(FEEDINGS, has('running')).id),
    { status: 'paused' },
  ],
  resume: ({ pick }) => [
    feeding.resumeFeeding(pick(FEEDINGS, has('paused')).id),
    { status: 'running' },
  ],
  stopOrCorrect({ pick, dice, note }) {
    const { id, startAt } = pick(FEEDINGS, (one) => !one.locked);
    const changes = { endAt: startAt + 60_000 * (1 + (dice % 300)), note };
    return [feeding.settleFeeding(id, changes), { ...changes, status: 'stopped' }];
  },

  startSession({ pick }) {
    const entry = pick(ENTRIES, has('planned'));
    return [trimming.startSession(entry), { scheduleEntryId: entry.id }];
  },
  finishSession: ({ pick }) => [
    trimming.finishSession(pick(SESSIONS, has('open'))),
    { status: 'finished' },
  ],
  discardSession: ({ pick }) => [
    trimming.discardSession(pick(SESSIONS, (one) => !one.cowCount)),
    null,
  ],
  addCow({ pick, dice, note }) {
    const fields = { cowId: note, ...treatment(dice, note) };
    return [
      trimming.addCow(
        pick(SESSIONS, (one) => !one.locked),
        cow(fields),
      ),
      fields,
    ];
  },
  editCow({ pick, dice, note }) {
    const [session, row] = pickCow(pick);
    return [trimming.editCow(session, { ...row, ...treatment(dice, note) }), treatment(dice, note)];
  },
  deleteCow: ({ pick }) => [trimming.deleteCow(...pickCow(pick)), null],
};
