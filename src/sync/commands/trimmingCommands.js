import { dateOf } from '../../../functions/domain/calendar.js';
import { cowsOf, nextStamp, SESSIONS } from '../../../functions/domain/documents.js';
import { Refusal } from '../../../functions/domain/refusal.js';
import { findSameCow } from '../../../functions/domain/trimming.js';
import { recordOf, recordsOf, tableOf } from '../tables.js';
import { moveEntry } from './scheduleCommands.js';

export class RepeatedCow extends Refusal {
  constructor(earlier) {
    super('Cow already recorded', { field: 'cowId' });
    this.earlier = earlier;
  }
}

/** The session's rows that this phone holds, oldest first. */
export const listedCows = (session, cowTable) =>
  (session?.rowIds ?? []).map((id) => cowTable.get(id)).filter(Boolean);

// Each step names its farm and day, so that it still makes sense if its session is gone.
const sessionStep = (type, { id, farmId, date, scheduleEntryId }, at) => ({
  type,
  docId: id,
  at,
  fields: { farmId, date, scheduleEntryId },
});

export const startSession =
  (entry) =>
  ({ tables, now, newId }) => {
    if (recordsOf(tables, SESSIONS).some((one) => one.scheduleEntryId === entry.id)) return [];
    const session = {
      id: newId(),
      farmId: entry.farmId,
      date: dateOf(now),
      scheduleEntryId: entry.id,
    };
    return [sessionStep('session.start', session, now), ...moveEntry(entry.id, 'in_progress')];
  };

const closeSession =
  (type, entryStatuses) =>
  (session) =>
  ({ now }) => [
    sessionStep(type, session, now),
    ...entryStatuses.flatMap((status) => moveEntry(session.scheduleEntryId, status, session.id)),
  ];

// Another phone can have put the entry back to planned, by discarding a session of its own.
export const finishSession = closeSession('session.finish', ['in_progress', 'done']);
export const discardSession = closeSession('session.discard', ['planned']);

const changeCow =
  (type) =>
  (session, cow) =>
  ({ tables, now }) => {
    const rows = tableOf(tables, cowsOf(session.id));
    const listed = listedCows(recordOf(tables, SESSIONS, session.id), rows);
    const earlier = type !== 'cow.delete' && findSameCow(listed, cow);
    if (earlier) throw new RepeatedCow(earlier);
    return [{ ...sessionStep(type, session, nextStamp(rows.get(cow.id), now)), cow }];
  };

export const addCow = changeCow('cow.add');
export const editCow = changeCow('cow.edit');
export const deleteCow = changeCow('cow.delete');

/** The new cows among one session's rejected steps, as the worker last left them. */
export function strandedCows(steps) {
  const cows = new Map();
  for (const { type, cow, at } of steps.filter((step) => step.cow)) {
    if (type === 'cow.add') cows.set(cow.id, { recordedAt: at, ...cow });
    else if (type === 'cow.delete') cows.delete(cow.id);
    else if (cows.has(cow.id)) cows.set(cow.id, { ...cows.get(cow.id), ...cow });
  }
  return [...cows.values()];
}

export const saveAsNewSession =
  (steps) =>
  ({ now }) => {
    const cows = strandedCows(steps);
    // The id comes from a cow, so doing this again after a crash makes no second session.
    const session = { ...steps[0].fields, id: cows[0].id, scheduleEntryId: null };
    return [
      sessionStep('session.start', session, now),
      ...cows.map((cow) => ({ ...sessionStep('cow.add', session, now), cow })),
      sessionStep('session.finish', session, now),
    ];
  };
