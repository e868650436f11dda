import { shiftDate } from './calendar.js';
import { ENTRIES, FEEDINGS, LEAVE, LOCKED_PERIODS, SESSIONS, USERS } from './documents.js';
import { LIMITS } from './limits.js';

// Every filtered query of the app and the server, as data. A test derives the composite indexes
// from these, because the emulator never asks for one.

const equalTo = (fields) =>
  Object.entries(fields)
    .filter(([, value]) => value != null)
    .map(([name, value]) => [name, '==', value]);

const between = (name, from, to) => [
  [name, '>=', from],
  [name, '<=', to],
];

export const userByEmail = ({ email }) => ({ path: USERS, where: [['email', '==', email]] });

export const activePlanners = () => ({
  path: USERS,
  where: equalTo({ role: 'planner', active: true }),
});

/** A worker's documents since a date, and unfinished work of any age. */
export function workerDocuments({ workerId, from }) {
  const own = (path, condition) => ({ path, where: [['workerId', '==', workerId], condition] });
  return [
    own(ENTRIES, ['date', '>=', from]),
    own(LEAVE, ['endDate', '>=', from]),
    own(SESSIONS, ['date', '>=', from]),
    own(SESSIONS, ['status', '==', 'open']),
    own(FEEDINGS, ['date', '>=', from]),
    own(FEEDINGS, ['status', 'in', ['running', 'paused']]),
  ];
}

export const entriesOnDay = ({ date, workerId }) => ({
  path: ENTRIES,
  where: equalTo({ workerId, date }),
  orderBy: [['startTime', 'asc']],
});

export const entriesDuringLeave = ({ workerId, startDate, endDate }) => ({
  path: ENTRIES,
  where: [
    ['workerId', '==', workerId],
    ['status', '==', 'planned'],
    ...between('date', startDate, endDate),
  ],
  orderBy: [
    ['date', 'asc'],
    ['startTime', 'asc'],
  ],
});

export const unacknowledgedEntries = () => ({
  path: ENTRIES,
  where: equalTo({ changedByWorker: true, acknowledged: false }),
  orderBy: [
    ['date', 'asc'],
    ['startTime', 'asc'],
  ],
});

export const approvedLeaveOnDay = ({ date }) => ({
  path: LEAVE,
  where: [
    ['status', '==', 'approved'],
    ...between('endDate', date, shiftDate(date, LIMITS.leaveDays)),
    ['startDate', '<=', date],
  ],
  orderBy: [
    ['endDate', 'asc'],
    ['startDate', 'asc'],
  ],
});

export const leaveNotOverBy = ({ workerId, startDate }) => ({
  path: LEAVE,
  where: [
    ['workerId', '==', workerId],
    ['endDate', '>=', startDate],
  ],
});

export const pendingLeave = () => ({
  path: LEAVE,
  where: [['status', '==', 'pending']],
  orderBy: [['startDate', 'asc']],
});

export const settledLeave = () => ({
  path: LEAVE,
  where: [['status', 'in', ['approved', 'rejected', 'withdrawn']]],
  orderBy: [['startDate', 'desc']],
});

/** One query for sessions and one for feeding records, newest first. */
export function filteredRecords({ from, to, farmId, workerId }) {
  const newestFirst = (path, beganAt) => ({
    path,
    where: [...equalTo({ farmId, workerId }), ...between('date', from, to)],
    orderBy: [
      ['date', 'desc'],
      [beganAt, 'desc'],
    ],
  });
  return [newestFirst(SESSIONS, 'createdAt'), newestFirst(FEEDINGS, 'startAt')];
}

export const lockedPeriodsSince = ({ from }) => ({
  path: LOCKED_PERIODS,
  where: [['to', '>=', from]],
});
