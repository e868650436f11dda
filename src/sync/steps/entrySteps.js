import { ENTRIES, FARMS, SESSIONS } from '../../../functions/domain/documents.js';
import { editObstacle, newEntry, workerMayDelete } from '../../../functions/domain/schedule.js';
import { put, remove } from '../tables.js';

const STATUS_BEFORE = { in_progress: 'planned', done: 'in_progress', planned: 'in_progress' };
const SESSION_STATUS = { in_progress: 'finished', done: 'finished', planned: undefined };

function conflictWith(entry, step) {
  if (entry.status === 'cancelled') return 'cancelled';
  if (entry.plannerRevision !== step.plannerRevision) return 'office-changed';
  return step.at > entry.updatedAt ? null : 'newer';
}

function save(entry, step, { read, workerId }) {
  if (entry && step.creates) return [];
  if (!entry && !step.creates) return 'entry-gone';
  const obstacle =
    (entry && conflictWith(entry, step)) ??
    editObstacle(entry, step.fields, read(FARMS, step.fields.farmId));
  if (obstacle) return obstacle;

  const before = entry ?? newEntry({ id: step.docId, workerId, createdBy: workerId });
  return [
    put(ENTRIES, {
      ...before,
      ...step.fields,
      changedByWorker: true,
      acknowledged: false,
      workerRevision: before.workerRevision + 1,
      updatedAt: step.at,
    }),
  ];
}

function erase(entry, step) {
  if (!entry) return [];
  return (
    conflictWith(entry, step) ?? (workerMayDelete(entry) ? [remove(ENTRIES, entry.id)] : 'started')
  );
}

// Blind to the office's edits, and never an error: the work is what counts.
function move(entry, { status, sessionId }, { read }) {
  // Finishing or discarding the session may have been turned down.
  if (sessionId && read(SESSIONS, sessionId)?.status !== SESSION_STATUS[status]) return [];
  return entry?.status === STATUS_BEFORE[status] ? [put(ENTRIES, { ...entry, status })] : [];
}

const onEntry = (apply, alsoReads) => ({ path: ENTRIES, alone: true, apply, alsoReads });

export const entrySteps = {
  'entry.save': onEntry(save, (step) => ({ path: FARMS, id: step.fields.farmId })),
  'entry.delete': onEntry(erase),
  'entry.move': onEntry(move, ({ sessionId }) => sessionId && { path: SESSIONS, id: sessionId }),
};
