import { object } from 'yup';
import { isTime } from './calendar.js';
import { choiceField, dateField, idField, noteField, timeField } from './fields.js';
import { Refusal } from './refusal.js';

const TASK_TYPES = ['hoof_trimming', 'feeding', 'contract_feeding', 'milking', 'other'];
export const OVERLAP_MESSAGE = 'Overlaps another entry';

export const entrySchema = object({
  farmId: idField('Choose a farm'),
  taskType: choiceField(TASK_TYPES, 'Choose a task type'),
  date: dateField(),
  startTime: timeField(),
  endTime: timeField().test(
    'afterStart',
    'The end must be later than the start. Work through midnight is two entries.',
    (endTime, { parent }) => !isTime(endTime) || endTime > (parent.startTime ?? ''),
  ),
  note: noteField(),
});

export const assignedEntrySchema = entrySchema.shape({ workerId: idField('Choose a worker') });

export const newEntry = (fields) => ({
  status: 'planned',
  changedByWorker: false,
  acknowledged: false,
  plannerRevision: 0,
  workerRevision: 0,
  ...fields,
});

export const overlapsAnother = (entry, entries) =>
  entry.status !== 'cancelled' &&
  entries.some(
    (other) =>
      other.date === entry.date &&
      other.workerId === entry.workerId &&
      other.id !== entry.id &&
      other.status !== 'cancelled' &&
      other.startTime < entry.endTime &&
      entry.startTime < other.endTime,
  );

export function refuseOverlap(entry, entries) {
  if (overlapsAnother(entry, entries)) throw new Refusal(OVERLAP_MESSAGE, { field: 'endTime' });
}

export const EDIT_OBSTACLES = {
  cancelled: 'The office cancelled this entry',
  started: 'Work on this entry has started, so its worker, farm and task are fixed',
  'farm-inactive': 'This farm is no longer active',
};

/** Why `entry` (null if new) cannot take these fields, as a key of EDIT_OBSTACLES, or null. */
export function editObstacle(entry, fields, farm) {
  const changes = (name) => name in fields && fields[name] !== entry?.[name];
  if (entry?.status === 'cancelled') return 'cancelled';
  if (entry && entry.status !== 'planned' && ['workerId', 'farmId', 'taskType'].some(changes)) {
    return 'started';
  }
  return changes('farmId') && !farm?.active ? 'farm-inactive' : null;
}

export const workerMayDelete = (entry) =>
  entry.createdBy === entry.workerId && entry.status === 'planned';

export const awaitsAcknowledgement = (entry) => entry.changedByWorker && !entry.acknowledged;
