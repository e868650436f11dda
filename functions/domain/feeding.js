import { dateOf } from './calendar.js';
import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';

const LONG_DAY_MINUTES = 14 * 60;

const clipPauses = ({ startAt, endAt, pauses }) =>
  pauses
    .map(({ from, to }) => ({ from: Math.max(from, startAt), to: Math.min(to ?? endAt, endAt) }))
    .filter(({ from, to }) => to > from);

export const pausedMs = (span) =>
  clipPauses(span).reduce((sum, { from, to }) => sum + to - from, 0);
export const workedMs = (span) => Math.max(0, span.endAt - span.startAt - pausedMs(span));
export const workedMinutes = (span) => Math.round(workedMs(span) / 60_000);
export const isLongDay = (minutes) => minutes > LONG_DAY_MINUTES;
export const isTiming = (record) => record.status !== 'stopped';

// With whole seconds `pausedSeconds` is exact, so the minutes are the only figure ever rounded.
const wholeSecond = (instant) => Math.floor(instant / 1000) * 1000;

const lastEventAt = ({ startAt, pauses }) =>
  Math.max(startAt, ...pauses.map(({ from, to }) => to ?? from));

/** The timer's "now": never before its last event, whatever the phone's clock did. */
export const timerNow = (record, now) => Math.max(wholeSecond(now), lastEventAt(record));

const clockWentBack = (record, now) => record.clockWentBack || now < lastEventAt(record);

export const startTimer = ({ isContractFeeding, mixedSilagePit = null, ...job }, now) => ({
  ...job,
  isContractFeeding,
  mixedSilagePit: isContractFeeding ? mixedSilagePit : null,
  date: dateOf(now),
  startAt: wholeSecond(now),
  endAt: null,
  pauses: [],
  pausedSeconds: 0,
  workedMinutes: 0,
  clockWentBack: false,
  note: null,
  status: 'running',
  locked: false,
});

function withPauses(record, status, pauses, now) {
  const span = { startAt: record.startAt, endAt: timerNow(record, now), pauses };
  return {
    ...record,
    status,
    pauses,
    pausedSeconds: Math.round(pausedMs(span) / 1000),
    clockWentBack: clockWentBack(record, now),
  };
}

export function pauseTimer(record, now) {
  if (record.status !== 'running') return record;
  if (record.pauses.length >= LIMITS.pausesPerRecord) {
    throw new Refusal(`A record holds at most ${LIMITS.pausesPerRecord} pauses. Stop this one.`);
  }
  const pauses = [...record.pauses, { from: timerNow(record, now), to: null }];
  return withPauses(record, 'paused', pauses, now);
}

const closedPauses = (record, now) =>
  record.pauses.map(({ from, to }) => ({ from, to: to ?? timerNow(record, now) }));

export function resumeTimer(record, now) {
  if (record.status !== 'paused') return record;
  return withPauses(record, 'running', closedPauses(record, now), now);
}

/** What a tap on Stop fixes. The record itself runs on until the summary is saved. */
export function markStop(record, now) {
  if (record.isContractFeeding && record.mixedSilagePit === null) {
    throw new Refusal('Choose Yes or No for "Mixed silage pit" before you stop', {
      field: 'mixedSilagePit',
    });
  }
  return {
    endAt: timerNow(record, now),
    pauses: closedPauses(record, now),
    clockWentBack: clockWentBack(record, now),
  };
}

/** The stopped record with these changes, and every derived figure worked out afresh. */
export function settleRecord(record, changes) {
  const changed = { ...record, ...changes };
  return {
    ...changed,
    status: 'stopped',
    date: changed.startAt === record.startAt ? record.date : dateOf(changed.startAt),
    pauses: clipPauses(changed),
    pausedSeconds: Math.round(pausedMs(changed) / 1000),
    workedMinutes: workedMinutes(changed),
    clockWentBack: false,
  };
}
