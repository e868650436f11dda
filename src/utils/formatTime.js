import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dateOf, timeOf } from '../../functions/domain/calendar.js';

const twoDigits = (number) => String(number).padStart(2, '0');

export const formatDate = (date, pattern) => format(parseISO(date), pattern);

export function formatDay(date) {
  const isThisYear = date.startsWith(String(new Date().getFullYear()));
  return formatDate(date, isThisYear ? 'EEE d MMM' : 'd MMM yyyy');
}

export const formatDays = (from, to) =>
  from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;

export const formatWeek = (date) => `Week ${formatDate(date, 'I')}`;
export const formatMoment = (instant) => `${formatDay(dateOf(instant))}, ${timeOf(instant)}`;

/** Names the end's day only where it is not the start's. */
export const formatSpan = (from, to) =>
  to === null
    ? `since ${timeOf(from)}`
    : `${timeOf(from)}–${dateOf(to) === dateOf(from) ? timeOf(to) : formatMoment(to)}`;

export const formatHours = (minutes) => `${Math.floor(minutes / 60)} h ${twoDigits(minutes % 60)}`;

export function formatClock(milliseconds) {
  const seconds = Math.floor(milliseconds / 1000);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}`;
}

export const formatPause = (seconds) =>
  seconds > 0 && seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
