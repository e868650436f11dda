import { ENTRIES, nextStamp } from '../../../functions/domain/documents.js';
import { entrySchema, refuseOverlap } from '../../../functions/domain/schedule.js';
import { recordOf, recordsOf } from '../tables.js';

// A command turns one tap into steps, given `{ tables, workerId, now, newId }`, or throws a Refusal.

const changeOf = (seen, { tables, now }) => ({
  docId: seen.id,
  plannerRevision: seen.plannerRevision,
  at: nextStamp(recordOf(tables, ENTRIES, seen.id), now),
});

/** `seen` is the version that the worker edited, or null for a new entry. */
export const saveEntry = (seen, fields) => (context) => {
  const { tables, workerId, now, newId } = context;
  const target = seen ? changeOf(seen, context) : { docId: newId(), creates: true, at: now };
  refuseOverlap({ ...fields, id: target.docId, workerId }, recordsOf(tables, ENTRIES));
  return [{ type: 'entry.save', ...target, fields }];
};

export const deleteEntry = (seen) => (context) => [
  {
    type: 'entry.delete',
    ...changeOf(seen, context),
    fields: entrySchema.cast(seen, { stripUnknown: true }),
  },
];

/** With `sessionId`, the entry moves only if that session was really finished or discarded. */
export const moveEntry = (entryId, status, sessionId) =>
  entryId ? [{ type: 'entry.move', docId: entryId, status, sessionId }] : [];
