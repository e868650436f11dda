import { randomUUID } from 'node:crypto';
import { boolean, number, object } from 'yup';
import { ENTRIES, FARMS, nextStamp, USERS } from '../domain/documents.js';
import { idField } from '../domain/fields.js';
import { entriesOnDay } from '../domain/queries.js';
import { Refusal } from '../domain/refusal.js';
import {
  assignedEntrySchema,
  EDIT_OBSTACLES,
  editObstacle,
  newEntry,
  refuseOverlap,
} from '../domain/schedule.js';

const entryIdSchema = object({ id: idField() });

async function existingEntry(read, id) {
  const entry = await read(ENTRIES, id);
  if (!entry) throw new Refusal('This entry no longer exists');
  return entry;
}

const revised = (entry, changes, now) => ({
  ...entry,
  ...changes,
  plannerRevision: entry.plannerRevision + 1,
  updatedAt: nextStamp(entry, now),
});

export const saveEntry = {
  // The caller makes a new entry's id, so repeating a call whose reply was lost adds nothing.
  schema: assignedEntrySchema.concat(entryIdSchema).shape({ isNew: boolean().default(false) }),
  run: ({ id, isNew, ...fields }, { store, callerId, now }) =>
    store.transact(async ({ read, list, put, remove }) => {
      const before = await (isNew ? read(ENTRIES, id) : existingEntry(read, id));
      const obstacle = editObstacle(before, fields, await read(FARMS, fields.farmId));
      if (obstacle) throw new Refusal(EDIT_OBSTACLES[obstacle]);
      refuseOverlap({ id, ...fields }, await list(entriesOnDay(fields)));

      if (before?.workerId === fields.workerId) {
        put(ENTRIES, revised(before, fields, now));
        return { id };
      }

      const worker = await read(USERS, fields.workerId);
      if (!worker?.active || worker.role !== 'worker') {
        throw new Refusal('Choose an active worker', { field: 'workerId' });
      }
      // Reassigning takes a new id: the first worker's phone may read a gap, but not another's entry.
      if (before) remove(ENTRIES, id);
      const entry = newEntry({ id: before ? randomUUID() : id, createdBy: callerId });
      put(ENTRIES, revised(entry, fields, now));
      return { id: entry.id };
    }),
};

export const cancelEntry = {
  schema: entryIdSchema,
  run: ({ id }, { store, now }) =>
    store.transact(async ({ read, put }) => {
      const entry = await existingEntry(read, id);
      if (entry.status === 'cancelled') return;
      if (entry.status !== 'planned') throw new Refusal('Work on this entry has already started');
      put(ENTRIES, revised(entry, { status: 'cancelled' }, now));
    }),
};

export const deleteEntry = {
  schema: entryIdSchema,
  run: ({ id }, { store }) => store.batch(({ remove }) => remove(ENTRIES, id)),
};

export const acknowledgeEntry = {
  schema: entryIdSchema.shape({ workerRevision: number().integer().required() }),
  run: ({ id, workerRevision }, { store }) =>
    store.transact(async ({ read, update }) => {
      const entry = await existingEntry(read, id);
      if (entry.workerRevision !== workerRevision) {
        throw new Refusal('The worker changed this entry again. Check the new version.');
      }
      update(ENTRIES, id, { acknowledged: true });
    }),
};
