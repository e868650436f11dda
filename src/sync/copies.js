import { cowsOf, SESSIONS } from '../../functions/domain/documents.js';
import { recordOf, tableOf, toTable, withDocuments } from './tables.js';

// "Copies" are what the phone last learned of the server: `tables`; `cowStamps`, the stamp that each
// session had when its rows were complete; `loadedFrom`; `lastSyncAt`; and `commitCount`.
//
// News arrives by two roads, the listeners and the replies to commits, and either can overtake the
// other. Every commit raises a count in this phone's receipt, which the listeners also deliver, so
// the count tells which news is the later.

const holdsExactly = (table, next) =>
  table.size === next.size && [...next].every(([id, record]) => table.get(id) === record);

/** `recordsByPath` is one consistent reading of everything that the worker's phone listens to. */
export function withSnapshot(copies, { recordsByPath, commitCount, from }, now) {
  if (commitCount < copies.commitCount) return copies;
  const tables = { ...copies.tables };
  for (const [path, records] of recordsByPath) {
    const next = toTable(records);
    if (!holdsExactly(tableOf(tables, path), next)) tables[path] = next;
  }
  return { ...copies, tables, commitCount, loadedFrom: from, lastSyncAt: now };
}

/**
 * `before` is what the transaction read, and `documents` what it knows to be there after it.
 * `writtenEarlier` are rows as an earlier attempt wrote them, so any that the phone holds is newer.
 */
export function withCommit(copies, { before, documents, writtenEarlier, commitCount }, now) {
  const cowStamps = { ...copies.cowStamps };
  const isNews = new Map();
  for (const { id, record } of documents.filter(({ path }) => path === SESSIONS)) {
    const path = cowsOf(id);
    const held = copies.cowStamps[path] ?? 0;
    const earlier = recordOf(before, SESSIONS, id);
    // No listener brings rows, so for them the session's stamp tells which news is the later.
    isNews.set(path, held < (record?.updatedAt ?? Infinity));
    if (!earlier?.cowCount || earlier.updatedAt === held)
      cowStamps[path] = Math.max(held, record?.updatedAt ?? 0);
  }

  const missing = writtenEarlier.filter(({ path, id }) => !recordOf(copies.tables, path, id));
  const news = [...missing, ...documents].filter(
    ({ path }) => isNews.get(path) ?? commitCount > copies.commitCount,
  );
  return {
    ...copies,
    tables: withDocuments(copies.tables, news),
    cowStamps,
    commitCount: Math.max(commitCount, copies.commitCount),
    lastSyncAt: now,
  };
}

export const lacksCows = (copies, session) =>
  session.cowCount > 0 && copies.cowStamps[cowsOf(session.id)] !== session.updatedAt;

/** `cows` were fetched for this version of the session, and are of no use if it has moved on. */
export function withCows(copies, session, cows) {
  if (recordOf(copies.tables, SESSIONS, session.id)?.updatedAt !== session.updatedAt) return copies;
  const path = cowsOf(session.id);
  return {
    ...copies,
    tables: { ...copies.tables, [path]: toTable(cows) },
    cowStamps: { ...copies.cowStamps, [path]: session.updatedAt },
  };
}
