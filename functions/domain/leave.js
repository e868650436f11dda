import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { boolean, object } from 'yup';
import { choiceField, dateField, lastDayField, noteField } from './fields.js';
import { LIMITS } from './limits.js';

const LEAVE_TYPES = ['holiday', 'unpaid', 'special'];

export function workingDays({ startDate, endDate, halfDay }) {
  if (endDate < startDate) return 0;
  const days = eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) });
  const weekdays = days.filter((day) => !isWeekend(day)).length;
  return halfDay && startDate === endDate ? weekdays / 2 : weekdays;
}

export const leaveDatesSchema = object({
  startDate: dateField(),
  endDate: lastDayField('startDate', LIMITS.leaveDays),
  halfDay: boolean()
    .required()
    .test(
      'singleDay',
      'A half day is only possible for a single day',
      (halfDay, { parent }) => !halfDay || parent.startDate === parent.endDate,
    ),
});

/** Validate with `{ today }` as context. */
export const leaveSchema = leaveDatesSchema.shape({
  type: choiceField(LEAVE_TYPES, 'Choose a type'),
  startDate: dateField().test(
    'notPast',
    'Leave cannot start in the past',
    (startDate, { options }) => !startDate || startDate >= options.context.today,
  ),
  reason: noteField(),
});

export const decisionSchema = object({
  status: choiceField(['approved', 'rejected'], 'Approve or reject the request'),
  decisionComment: noteField().when('status', {
    is: 'rejected',
    then: (comment) => comment.required('Enter a comment to reject this request'),
  }),
});

export const holdsDays = ({ status }) => status === 'pending' || status === 'approved';
export const sharesDays = (a, b) => a.startDate <= b.endDate && b.startDate <= a.endDate;
