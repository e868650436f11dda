import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { cowsOf, ENTRIES, FEEDINGS, LEAVE, SESSIONS } from '../../functions/domain/documents.js';

// The judge uses none of the app's conflict code. It has the `ledger` of what each user was told,
// the `commits` that really reached the server, and `held`, the server's documents by path and id.

const COLLECTIONS = [ENTRIES, LEAVE, SESSIONS, FEEDINGS];

/** `list(path)` gives one collection. Rows that their session does not list are left out if `listedOnly`. */
export async function documentsOf(list, listedOnly) {
  const found = new Map();
  const add = (path, records) => records.forEach((one) => found.set(`${path}/${one.id}`, one));
  for (const path of COLLECTIONS)
    add(
      path,
      (await list(path)).filter((one) => one.workerId === 'worker'),
    );
  for (const { id, rowIds } of await list(SESSIONS)) {
    add(
      cowsOf(id),
      (await list(cowsOf(id))).filter((row) => !listedOnly || rowIds.includes(row.id)),
    );
  }
  return found;
}

export const headOf = (key) => key.split('/').slice(0, 2).join('/');
const noteOf = (record) => record?.note ?? record?.reason;

const matches = (record, fields) =>
  record && fields
    ? Object.entries(fields).every(([name, value]) => isDeepStrictEqual(record[name], value))
    : !record && fields === null;

function isFairRejection(act, { ledger, commits, held }) {
  const head = held.get(headOf(act.key));
  const others = ledger.filter(
    (other) => other.by !== act.by && other.docIds.includes(act.docIds[0]),
  );
  const byOtherPhone = others.some(({ by }) => by !== 'office');
  // The phone showed its entry as planned again, but the session could not be discarded.
  const keptItsSession = ledger.some(
    ({ name, rejection, docIds }) =>
      name === 'discardSession' && rejection && docIds.includes(act.docIds[0]),
  );
  const everWritten = [...held.keys(), ...commits.map(({ key }) => key)];
  return {
    locked: head?.locked,
    'office-changed': others.some(({ by }) => by === 'office'),
    cancelled: others.some(({ name }) => name === 'cancel'),
    decided: head?.status === 'approved',
    'entry-gone': !head,
    'record-gone': !head,
    'cow-gone': !held.has(act.key),
    newer: byOtherPhone,
    started: byOtherPhone || keptItsSession,
    'needs-cow': byOtherPhone || head?.status === 'finished',
    'has-cows': everWritten.some((key) => key.startsWith(`${act.key}/`)),
  }[act.rejection];
}

function fateOf(act, facts) {
  const record = facts.held.get(act.key);
  const note = noteOf(act.expected);
  const landed = note && facts.commits.find((write) => noteOf(write.record) === note);
  if (act.rejection) return !landed && isFairRejection(act, facts) && 'rejected';
  if (landed && act.seen && landed.record.plannerRevision !== act.seen.plannerRevision)
    return false;
  if (matches(record, act.expected)) return 'arrived';

  const isWinner = (other) =>
    other.key === act.key && !other.rejection && matches(record, other.expected);
  return facts.ledger.some(isWinner) && (!record || record.updatedAt > act.step.at) && 'superseded';
}

function assertNothingRepeats({ ledger, commits, held }) {
  const last = new Map();
  const replaced = new Set();
  for (const { key, record } of commits) {
    assert.notEqual(last.get(key), null, `${key} is back`);
    assert.ok(!replaced.has(noteOf(record)), `${noteOf(record)} was applied twice`);
    const earlier = noteOf(last.get(key));
    if (earlier && earlier !== noteOf(record)) replaced.add(earlier);
    last.set(key, record);
  }
  for (const [key, record] of held) {
    const acts = ledger.filter((act) => act.key === key && !act.rejection);
    assert.ok(acts.length, `no one saved ${key}`);
    assert.ok(!acts.some(({ expected }) => expected === null), `${key} is back`);
    const saves = acts.filter(({ step }) => step?.type === 'entry.save').length;
    assert.equal(record.workerRevision ?? 0, saves, `saves of ${key}`);
  }
}

function assertCounts(held) {
  for (const [key, session] of [...held].filter(([, record]) => record.rowIds)) {
    const rows = [...held.values()].filter((row) => row.sessionId === session.id);
    assert.deepEqual(
      [session.cowCount, session.blockCount, session.bandageCount, session.rowIds.toSorted()],
      [
        rows.length,
        rows.flatMap((row) => row.blockedClaws).length,
        rows.filter((row) => row.bandage).length,
        rows.map((row) => row.id).sort(),
      ],
      `counts of ${key}`,
    );
  }
}

/** Throws unless every promise holds. Returns the fate of each of the worker's saved actions. */
export function judge(facts) {
  const { ledger, rejected, unsavedNotes, locked, commits, held } = facts;
  for (const { by, step, outcome } of rejected) {
    const act = ledger.find(
      (one) => one.by === by && !one.rejection && isDeepStrictEqual(one.step, step),
    );
    assert.ok(act, `a rejection that is no saved action: ${outcome} ${JSON.stringify(step)}`);
    act.rejection = outcome;
  }
  for (const { record } of commits)
    assert.ok(!unsavedNotes.includes(noteOf(record)), 'a refused tap was sent');
  for (const [key, record] of locked)
    assert.deepEqual(held.get(key), record, `locked ${key} changed`);
  assertNothingRepeats(facts);
  assertCounts(held);

  return ledger
    .filter((act) => act.step)
    .map(
      (act) =>
        fateOf(act, facts) ||
        assert.fail(`wrong fate: ${JSON.stringify([act, held.get(act.key)])}`),
    );
}
