import { object } from 'yup';
import { mondayOf } from './calendar.js';
import { dateField, idField, lastDayField } from './fields.js';
import { LIMITS } from './limits.js';

// A "record" is a trimming session or a feeding record.

export const LOCKED_MESSAGE = 'Period locked by office';

export const periodSchema = object({
  from: dateField(),
  to: lastDayField('from', LIMITS.periodDays),
});

export const recordFilterSchema = periodSchema.shape({
  farmId: idField().notRequired(),
  workerId: idField().notRequired(),
});

export const isSession = (record) => 'cowCount' in record;
export const isFinished = ({ status }) => status === 'finished' || status === 'stopped';

export const arrivedAfterLock = (record, lockedPeriods) =>
  !record.locked && lockedPeriods.some(({ from, to }) => from <= record.date && record.date <= to);

const beganAt = (record) => record.startAt ?? record.createdAt;

export function newestFirst(a, b) {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return beganAt(b) - beganAt(a);
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

function totalsOf(records) {
  const sum = (field, counts = () => true) =>
    records.filter(counts).reduce((total, record) => total + (record[field] ?? 0), 0);
  const minutesWithPit = (answer) => sum('workedMinutes', (one) => one.mixedSilagePit === answer);
  return {
    cows: sum('cowCount'),
    blocks: sum('blockCount'),
    bandaged: sum('bandageCount'),
    minutes: sum('workedMinutes'),
    plainMinutes: minutesWithPit(null),
    mixedPitMinutes: minutesWithPit(true),
    unmixedPitMinutes: minutesWithPit(false),
  };
}

export const totalsByFarm = (records) =>
  [...groupBy(records, (record) => record.farmId)].map(([farmId, ofFarm]) => ({
    farmId,
    ...totalsOf(ofFarm),
  }));

/** Newest week first, and in each week the newest record. */
export const recordsByWeek = (records) =>
  [...groupBy([...records].sort(newestFirst), (record) => mondayOf(record.date))].map(
    ([monday, ofWeek]) => ({ monday, records: ofWeek, ...totalsOf(ofWeek) }),
  );
