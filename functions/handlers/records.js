import { cowsOf, FEEDINGS, LOCKED_PERIODS, SESSIONS } from '../domain/documents.js';
import { filteredRecords, lockedPeriodsSince } from '../domain/queries.js';
import {
  arrivedAfterLock,
  isFinished,
  periodSchema,
  recordFilterSchema,
  totalsByFarm,
} from '../domain/records.js';
import { tallyCows } from '../domain/trimming.js';

const LONG_JOB = { timeoutSeconds: 540, memory: '1GiB' };
const FEEDINGS_PER_BATCH = 500;
const SESSIONS_AT_ONCE = 20;

const SUMMARY_FIELDS = [
  ...['workerId', 'farmId', 'date', 'status', 'locked'],
  ...['cowCount', 'blockCount', 'bandageCount', 'workedMinutes', 'mixedSilagePit'],
];

const listSummaries = (store, filter) =>
  Promise.all(
    filteredRecords(filter).map((query) => store.list({ ...query, select: SUMMARY_FIELDS })),
  );

async function inChunks(items, size, work) {
  for (let start = 0; start < items.length; start += size) {
    await work(items.slice(start, start + size));
  }
}

// Rules cannot count documents, so what is invoiced is counted here from the rows themselves.
const recountAndLock = (store, id) =>
  store.transact(async ({ list, update }) => {
    const select = ['blockedClaws', 'bandage', 'recordedAt'];
    const cows = await list({ path: cowsOf(id), select });
    const rowIds = cows.sort((a, b) => a.recordedAt - b.recordedAt).map((cow) => cow.id);
    update(SESSIONS, id, { ...tallyCows(cows), rowIds, locked: true });
  });

export const lockPeriod = {
  schema: periodSchema,
  options: LONG_JOB,
  async run({ from, to }, { store, callerId, now }) {
    const found = await listSummaries(store, { from, to });
    const [sessions, feedings] = found.map((records) =>
      records.filter((record) => !record.locked && isFinished(record)),
    );

    await inChunks(feedings, FEEDINGS_PER_BATCH, (chunk) =>
      store.batch(({ update }) =>
        chunk.forEach(({ id }) => update(FEEDINGS, id, { locked: true })),
      ),
    );
    await inChunks(sessions, SESSIONS_AT_ONCE, (chunk) =>
      Promise.all(chunk.map(({ id }) => recountAndLock(store, id))),
    );

    // Stored last, so an interrupted run never makes the remainder look like late work.
    const period = { id: `${from}_${to}`, from, to, lockedBy: callerId, lockedAt: now };
    await store.batch(({ put }) => put(LOCKED_PERIODS, period));

    return {
      lockedCount: sessions.length + feedings.length,
      skipped: found.flat().filter((record) => !isFinished(record)),
    };
  },
};

// On the server, so that totals cover the whole range while a phone loads only the rows it shows.
export const totalRecords = {
  schema: recordFilterSchema,
  options: LONG_JOB,
  async run(filter, { store }) {
    const periods = await store.list(lockedPeriodsSince(filter));
    const records = (await listSummaries(store, filter)).flat();
    const isLate = (record) => arrivedAfterLock(record, periods);
    return {
      farms: totalsByFarm(records.filter((record) => !isLate(record))),
      lateFarms: totalsByFarm(records.filter(isLate)),
    };
  },
};
