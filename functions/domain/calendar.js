import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const HOUR = 3_600_000;

export const isDate = (text) => /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const dateOf = (instant) => lightFormat(instant, 'yyyy-MM-dd');
export const timeOf = (instant) => lightFormat(instant, 'HH:mm');

export const shiftDate = (date, days) => dateOf(addDays(parseISO(date), days));
export const mondayOf = (date) => dateOf(startOfISOWeek(parseISO(date)));
export const weekOf = (date) => ({ from: mondayOf(date), to: shiftDate(mondayOf(date), 6) });
export const monthOf = (date) => ({
  from: `${date.slice(0, 7)}-01`,
  to: dateOf(endOfMonth(parseISO(date))),
});

/** Counts both ends. */
export const daysInRange = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;

/**
 * The instant at which local clocks show this date and time. In the hour that occurs twice it is
 * the one closest to `near`; in the hour that is skipped it is null.
 */
export function instantAt(date, time, near) {
  if (!isDate(date) || !isTime(time)) return null;
  const first = parseISO(`${date}T${time}`).getTime();
  const matches = [first, first + HOUR].filter((instant) => timeOf(instant) === time);
  return matches.sort((a, b) => Math.abs(a - near) - Math.abs(b - near))[0] ?? null;
}
