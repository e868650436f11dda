import { cowsOf, nextStamp, SESSIONS } from '../../../functions/domain/documents.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { tallyCows } from '../../../functions/domain/trimming.js';
import { put, remove } from '../tables.js';

const newSession = ({ docId, fields, at }, workerId) => ({
  ...fields,
  ...tallyCows([]),
  id: docId,
  workerId,
  status: 'open',
  rowIds: [],
  locked: false,
  createdAt: at,
  updatedAt: at,
});

const newRow = ({ docId, cow, at }) =>
  put(cowsOf(docId), { recordedAt: at, ...cow, sessionId: docId, updatedAt: at });

// Every change to a row moves its session's stamp, which tells a phone when to fetch the rows.
const changed = (session, step, changes) =>
  put(SESSIONS, { ...session, ...changes, updatedAt: nextStamp(session, step.at) });

function recounted(session, step, { rowIds = session.rowIds, added = [], removed = [] }) {
  const [plus, minus] = [tallyCows(added), tallyCows(removed)];
  return changed(session, step, {
    rowIds,
    cowCount: session.cowCount + plus.cowCount - minus.cowCount,
    blockCount: session.blockCount + plus.blockCount - minus.blockCount,
    bandageCount: session.bandageCount + plus.bandageCount - minus.bandageCount,
  });
}

function addCow(session, step, held) {
  const { cow } = step;
  // The phone hears of a session before it has fetched the rows.
  if (session.rowIds.includes(cow.id)) return held ? [] : [newRow(step)];
  if (session.cowCount >= LIMITS.cowsPerSession) return 'session-full';
  const rowIds = [...session.rowIds, cow.id];
  return [recounted(session, step, { rowIds, added: [cow] }), newRow(step)];
}

function editCow(session, step, held) {
  if (!held || !session.rowIds.includes(held.id)) return 'cow-gone';
  if (step.at <= held.updatedAt) return 'newer';
  return [
    recounted(session, step, { added: [step.cow], removed: [held] }),
    put(cowsOf(session.id), { ...held, ...step.cow, updatedAt: step.at }),
  ];
}

function deleteCow(session, step, held) {
  if (!held || !session.rowIds.includes(held.id)) return [];
  if (step.at <= held.updatedAt) return 'newer';
  if (session.status === 'finished' && session.cowCount === 1) return 'needs-cow';
  const rowIds = session.rowIds.filter((id) => id !== held.id);
  return [
    recounted(session, step, { rowIds, removed: [held] }),
    remove(cowsOf(session.id), held.id),
  ];
}

function finish(session, step) {
  if (session.status === 'finished') return [];
  return session.cowCount ? [changed(session, step, { status: 'finished' })] : 'needs-cow';
}

function discard(session) {
  if (!session) return [];
  return session.cowCount ? 'has-cows' : [remove(SESSIONS, session.id)];
}

const inUnlockedSession = (change) => ({
  path: SESSIONS,
  apply(found, step, { read, workerId }) {
    const mayCreate = step.afterGap && step.type === 'cow.add';
    const session = found ?? (mayCreate ? newSession(step, workerId) : null);
    if (!session) return 'record-gone';
    if (session.locked) return 'locked';
    return change(session, step, step.cow && read(cowsOf(session.id), step.cow.id));
  },
});

const itsRow = (step) => ({ path: cowsOf(step.docId), id: step.cow.id });

export const trimmingSteps = {
  'session.start': {
    path: SESSIONS,
    apply: (session, step, { workerId }) =>
      session ? [] : [put(SESSIONS, newSession(step, workerId))],
  },
  'session.finish': inUnlockedSession(finish),
  'session.discard': { path: SESSIONS, alone: true, apply: discard },
  'cow.add': { ...inUnlockedSession(addCow), writesUnread: newRow },
  'cow.edit': { ...inUnlockedSession(editCow), alsoReads: itsRow },
  'cow.delete': { ...inUnlockedSession(deleteCow), alsoReads: itsRow },
};
