import { FINDING_LABELS, LEAVE_LABELS, TASK_LABELS } from '../constants/labels.js';
import { formatDay, formatDays, formatSpan } from './formatTime.js';

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const farmName = (farm) => farm?.name ?? 'Unknown farm';
export const personName = (user) => user?.fullName ?? 'Unknown worker';

export const describeJob = ({ startTime, endTime, taskType }) =>
  dotted(`${startTime}–${endTime}`, TASK_LABELS[taskType]);

export const feedingKind = (record) =>
  TASK_LABELS[record.isContractFeeding ? 'contract_feeding' : 'feeding'];

export const describePit = ({ mixedSilagePit }) =>
  mixedSilagePit !== null && `Mixed silage pit: ${mixedSilagePit ? 'Yes' : 'No'}`;

export const describeTreatment = (cow) =>
  dotted(
    cow.findings.map((one) => (one === 'none' ? 'No findings' : FINDING_LABELS[one])).join(', '),
    cow.claws
      .map((claw) => (cow.blockedClaws.includes(claw) ? `${claw} with block` : claw))
      .join(', '),
    cow.bandage && 'bandage',
    `lame score ${cow.lameScore}`,
  );

const entryLines = ({ fields }) => [describeJob(fields), fields.note];
const cowLines = ({ cow }) => [dotted(cow.cowId, describeTreatment(cow)), cow.note];
const noLines = () => [];

const leaveLines = ({ fields }) => [
  dotted(LEAVE_LABELS[fields.type], formatDays(fields.startDate, fields.endDate)),
  fields.reason,
];

const feedingLines = ({ fields }) => [
  dotted(
    formatSpan(fields.startAt, fields.endAt),
    fields.endAt ? `${fields.workedMinutes} min` : fields.status,
    describePit(fields),
  ),
  fields.note,
];

const STEP_TEXTS = {
  'entry.save': ['Schedule change', entryLines],
  'entry.delete': ['Deleting an entry', entryLines],
  'entry.move': ["An entry's status", noLines],
  'leave.request': ['Leave request', leaveLines],
  'leave.withdraw': ['Withdrawing leave', leaveLines],
  'feeding.save': ['Feeding time', feedingLines],
  'session.start': ['Starting a session', noLines],
  'session.finish': ['Finishing a session', noLines],
  'session.discard': ['Discarding a session', noLines],
  'cow.add': ['New cow', cowLines],
  'cow.edit': ['Change to a cow', cowLines],
  'cow.delete': ['Deleting a cow', cowLines],
};

/** What the worker had entered, so that nothing typed is lost with a rejected step. */
export function describeRejected({ step, outcome, text }) {
  if (outcome === 'unreadable')
    return { title: 'Damaged action', lines: [text ?? JSON.stringify(step)] };
  const [title, linesOf] = STEP_TEXTS[step.type];
  return {
    title: dotted(title, step.fields?.date && formatDay(step.fields.date)),
    lines: linesOf(step),
  };
}
