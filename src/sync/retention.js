import { dateOf, mondayOf, shiftDate } from '../../functions/domain/calendar.js';

const RECORD_DAYS = 90;
const COW_DAYS = 14;
const UNFINISHED = ['open', 'running', 'paused'];

/** From a Monday, so that the oldest week's total is a whole week's. */
export const recordsKeptFrom = (now) => mondayOf(shiftDate(dateOf(now), -RECORD_DAYS));

export const cowsKeptFrom = (now) => shiftDate(dateOf(now), -COW_DAYS);

/** Farms have no date, and unfinished work is kept at any age. */
export const isKept = (record, from) =>
  (record.date ?? record.endDate ?? from) >= from || UNFINISHED.includes(record.status);
