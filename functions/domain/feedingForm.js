import { boolean, object } from 'yup';
import { dateOf, instantAt, isDate, isTime, timeOf } from './calendar.js';
import { dateField, noteField, timeField } from './fields.js';

export const feedingFormValues = ({ startAt, endAt, mixedSilagePit, note }) => ({
  startDate: dateOf(startAt),
  startTime: timeOf(startAt),
  endDate: dateOf(endAt),
  endTime: timeOf(endAt),
  mixedSilagePit,
  note: note ?? '',
});

// The form shows minutes, so an untouched field must not lose its seconds or its summer time.
const editedInstant = (original, date, time) =>
  date === dateOf(original) && time === timeOf(original)
    ? original
    : instantAt(date, time, original);

export const editedSpan = (record, values) => ({
  startAt: editedInstant(record.startAt, values.startDate, values.startTime),
  endAt: editedInstant(record.endAt, values.endDate, values.endTime),
  pauses: record.pauses,
});

const clockTimeField = (dateName) =>
  timeField().test(
    'exists',
    'The clocks skipped this time when summer time began',
    (time, { parent }) =>
      !isDate(parent[dateName]) || !isTime(time) || instantAt(parent[dateName], time, 0) !== null,
  );

/** Validate with `{ record, now }` as context. */
export const feedingFormSchema = object({
  startDate: dateField(),
  startTime: clockTimeField('startDate'),
  endDate: dateField(),
  endTime: clockTimeField('endDate').test('span', (_, { parent, options, createError }) => {
    const { record, now } = options.context;
    const { startAt, endAt } = editedSpan(record, parent);
    if (startAt === null || endAt === null) return true;
    if (endAt <= startAt) return createError({ message: 'The end must be after the start' });
    const movedToFuture = endAt !== record.endAt && endAt > now;
    return !movedToFuture || createError({ message: 'The end cannot be in the future' });
  }),
  mixedSilagePit: boolean().nullable(),
  note: noteField(),
});
