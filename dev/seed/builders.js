import { randomUUID } from 'node:crypto';
import { dateOf, instantAt, shiftDate } from '../../functions/domain/calendar.js';
import {
  cowsOf,
  ENTRIES,
  FARMS,
  FEEDINGS,
  LEAVE,
  SESSIONS,
  USERS,
} from '../../functions/domain/documents.js';
import { settleRecord, startTimer } from '../../functions/domain/feeding.js';
import { workingDays } from '../../functions/domain/leave.js';
import { newEntry } from '../../functions/domain/schedule.js';
import { rowIdFrom, SOUND_COW, tallyCows } from '../../functions/domain/trimming.js';

// Whole documents from a few fields, for the sample agency and the tests. Each builder gives a
// `[path, record]` pair; `session` gives a list of them.

export const day = (offset = 0) => shiftDate(dateOf(Date.now()), offset);
export const at = (date, time) => instantAt(date, time, 0);

const owned = () => ({ id: randomUUID(), workerId: 'worker' });

export const user = ({ id, ...fields }) => [
  USERS,
  {
    id,
    authId: id,
    role: 'worker',
    fullName: id,
    email: `${id}@example.org`,
    active: true,
    createdAt: 0,
    ...fields,
  },
];

export const farm = (fields) => [FARMS, { town: 'Dalfsen', notes: null, active: true, ...fields }];

export const entry = (fields) => [
  ENTRIES,
  newEntry({
    ...owned(),
    farmId: 'farm',
    taskType: 'feeding',
    date: day(),
    startTime: '06:00',
    endTime: '09:00',
    note: null,
    createdBy: 'planner',
    plannerRevision: 1,
    updatedAt: 1000,
    ...fields,
  }),
];

export function leave({
  startDate = day(7),
  endDate = startDate,
  halfDay = false,
  ...fields
} = {}) {
  const dates = { startDate, endDate, halfDay };
  const undecided = { status: 'pending', decidedBy: null, decisionComment: null };
  const request = {
    type: 'holiday',
    reason: null,
    workingDays: workingDays(dates),
    createdAt: 1000,
  };
  return [LEAVE, { ...owned(), ...dates, ...undecided, ...request, ...fields }];
}

/** With `end: null` the timer is still running. */
export function feeding({
  date = day(),
  start = '06:00',
  end = '07:00',
  pit = null,
  ...fields
} = {}) {
  const job = {
    ...owned(),
    farmId: 'farm',
    scheduleEntryId: null,
    isContractFeeding: pit !== null,
    mixedSilagePit: pit,
  };
  const running = { ...startTimer(job, at(date, start)), updatedAt: 1000, ...fields };
  return [
    FEEDINGS,
    end ? settleRecord(running, { endAt: fields.endAt ?? at(date, end) }) : running,
  ];
}

export const cow = (fields) => ({
  ...SOUND_COW,
  id: rowIdFrom(randomUUID()),
  note: null,
  ...fields,
});

export function session({ cows = [{ cowId: '1' }], date = day(), ...fields } = {}) {
  const head = {
    ...owned(),
    farmId: 'farm',
    scheduleEntryId: null,
    date,
    status: 'finished',
    locked: false,
    ...fields,
  };
  const createdAt = at(date, '00:00');
  const rows = cows.map((one, index) =>
    cow({
      sessionId: head.id,
      recordedAt: createdAt + index,
      updatedAt: createdAt + index,
      ...one,
    }),
  );
  const counts = { ...tallyCows(rows), rowIds: rows.map((row) => row.id) };
  return [
    [SESSIONS, { ...counts, createdAt, updatedAt: createdAt + rows.length, ...head }],
    ...rows.map((row) => [cowsOf(head.id), row]),
  ];
}
