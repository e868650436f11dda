import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { dateOf } from '../../functions/domain/calendar.js';
import {
  cowsOf,
  ENTRIES,
  FARMS,
  FEEDINGS,
  LEAVE,
  SESSIONS,
} from '../../functions/domain/documents.js';
import { groupBy } from '../../functions/domain/records.js';
import { isKept, recordsKeptFrom, sessionsWithCowsKept } from './retention.js';
import { openShelf } from './shelf.js';
import { put, recordsOf, withDocuments } from './tables.js';

const SYNC_STATE = 'syncState';

const isCopy = ({ loadedFrom, path, records }) =>
  typeof loadedFrom === 'string' ||
  (typeof path === 'string' && records.every(({ id }) => typeof id === 'string'));

/** Many small values: Android cannot read a large one, and a change rewrites only its own. */
function toValues({ tables, cowStamps, loadedFrom, lastSyncAt }, now) {
  const values = new Map();
  const from = recordsKeptFrom(now);
  const withCows = sessionsWithCowsKept(recordsOf(tables, SESSIONS), now);
  // The ids of rows that are not kept would take most of the room.
  const slim = (one) => (one.rowIds && !withCows.includes(one) ? { ...one, rowIds: [] } : one);
  for (const path of [FARMS, ENTRIES, LEAVE, SESSIONS, FEEDINGS]) {
    const kept = recordsOf(tables, path).filter((record) => isKept(record, from));
    for (const [part, records] of groupBy(kept, (record) => record.date ?? record.id[0])) {
      values.set(`${path}/${part}`, { path, records: records.map(slim) });
    }
  }

  for (const session of withCows) {
    const path = cowsOf(session.id);
    values.set(path, { path, records: recordsOf(tables, path), stamp: cowStamps[path] ?? null });
  }

  if (loadedFrom) {
    values.set(SYNC_STATE, { lastSyncAt, loadedFrom: loadedFrom > from ? loadedFrom : from });
  }
  return values;
}

function withoutHistory(values, now) {
  const today = dateOf(now);
  const isCurrent = (one) =>
    one.recordedAt ? dateOf(one.recordedAt) >= today : isKept(one, today);
  return new Map([...values].filter(([, value]) => value?.records?.some(isCurrent)));
}

function fromValues(values) {
  const parts = [...values.values()].filter((value) => value?.path);
  const documents = parts.flatMap(({ path, records }) => records.map((one) => put(path, one)));
  const { loadedFrom = null, lastSyncAt = null } = values.get(SYNC_STATE) ?? {};
  return {
    tables: withDocuments({}, documents),
    cowStamps: Object.fromEntries(
      parts.filter((one) => one.stamp).map((one) => [one.path, one.stamp]),
    ),
    // With a part unreadable, an empty day no longer means that nothing is planned.
    loadedFrom: [...values.values()].includes(null) ? null : loadedFrom,
    lastSyncAt,
  };
}

/** The copies on disk. They can always be fetched again, so they give way when room runs out. */
export function openStoredCopies({ storage, userId, now, report }) {
  const shelf = openShelf(storage, userId, 'copy');
  const turn = new Mutex();
  let onDisk = new Map();
  let lastSaved = null;

  async function drop(names) {
    lastSaved = null;
    await shelf.remove(names);
    names.forEach((name) => onDisk.delete(name));
  }

  const dropAllBut = (values) => drop([...onDisk.keys()].filter((name) => !values.has(name)));

  async function tryStoring(values) {
    const changed = [...values].filter(([name, value]) => !isEqual(value, onDisk.get(name)));
    await dropAllBut(values);
    try {
      await shelf.write(changed);
      onDisk = values;
    } catch (error) {
      report('store copies', error);
      // Better missing than stale: a stale timer would be carried on from the wrong state.
      await drop([SYNC_STATE, ...changed.map(([name]) => name)]);
    }
    return onDisk === values;
  }

  async function save(copies) {
    if (copies === lastSaved) return;
    const values = toValues(copies, now());
    if (await tryStoring(values)) lastSaved = copies;
    else await tryStoring(withoutHistory(values, now()));
  }

  return {
    async load() {
      onDisk = new Map((await shelf.readAll(isCopy)).map(({ name, value }) => [name, value]));
      return fromValues(onDisk);
    },
    save: (copies) => turn.runExclusive(() => save(copies)),
    dropHistory: () => turn.runExclusive(() => dropAllBut(withoutHistory(onDisk, now()))),
    dropAll: () => turn.runExclusive(async () => drop(await shelf.names())),
    idle: () => turn.runExclusive(() => {}),
  };
}
