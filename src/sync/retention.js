import { dateOf, mondayOf, shiftDate } from '../../functions/domain/calendar.js';
import { newestFirst } from '../../functions/domain/records.js';

const RECORD_DAYS = 90;
const COW_DAYS = 14;
const MOST_COWS_KEPT = 3000;
const UNFINISHED = ['open', 'running', 'paused'];

/** From a Monday, so that the oldest week's total is a whole week's. */
export const recordsKeptFrom = (now) => mondayOf(shiftDate(dateOf(now), -RECORD_DAYS));

/** Farms have no date, and unfinished work is kept at any age. */
export const isKept = (record, from) =>
  (record.date ?? record.endDate ?? from) >= from || UNFINISHED.includes(record.status);

/** The open sessions, and as many of the recent ones as leave room for unsent work. */
export function sessionsWithCowsKept(sessions, now) {
  const from = shiftDate(dateOf(now), -COW_DAYS);
  let cows = 0;
  return sessions
    .filter((session) => isKept(session, from))
    .sort(newestFirst)
    .filter(({ cowCount, status }) => (cows += cowCount) <= MOST_COWS_KEPT || status === 'open');
}
