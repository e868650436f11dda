import { day, entry, farm, feeding, leave, session, user } from './builders.js';

// Invented people and farms.
export const ACCOUNTS = [
  user({ id: 'worker', fullName: 'Femke Veldkamp' }),
  user({ id: 'trimmer', fullName: 'Joris Hoekstra' }),
  user({ id: 'planner', fullName: 'Marit de Wilde', role: 'planner' }),
];

const FARMS = [
  farm({ id: 'farm', name: 'De Lindehoeve', notes: 'Mixer wagon is behind the second shed.' }),
  farm({ id: 'rietland', name: 'Rietland Dairy', town: 'Kampen' }),
  farm({ id: 'eikenhof', name: 'Eikenhof', town: 'Ommen' }),
  farm({ id: 'zonnekamp', name: 'Zonnekamp', town: 'Raalte', active: false }),
];

const LAME = {
  claws: ['LH'],
  blockedClaws: ['LH'],
  findings: ['sole_ulcer'],
  bandage: true,
  lameScore: 3,
};
const herd = (size) =>
  Array.from({ length: size }, (_, index) => ({
    cowId: `NL${531748200 + index}`,
    ...(index % 6 === 2 && LAME),
  }));

function pastDay(date) {
  const fed = { id: `fed-${date}`, date, scheduleEntryId: `fed-${date}` };
  const trimmed = { date, workerId: 'trimmer', farmId: 'eikenhof' };
  return [
    entry({
      id: fed.scheduleEntryId,
      date,
      taskType: 'contract_feeding',
      endTime: '08:00',
      status: 'done',
    }),
    feeding({ ...fed, start: '06:04', end: '07:52', pit: true }),
    entry({
      ...trimmed,
      id: `trimmed-${date}`,
      taskType: 'hoof_trimming',
      startTime: '08:00',
      endTime: '13:00',
      status: 'done',
    }),
    ...session({ ...trimmed, scheduleEntryId: `trimmed-${date}`, cows: herd(24) }),
  ];
}

const comingDay = (date) => [
  entry({ date, taskType: 'contract_feeding', endTime: '08:00' }),
  entry({
    date,
    farmId: 'rietland',
    taskType: 'hoof_trimming',
    startTime: '09:00',
    endTime: '13:00',
    note: 'Dry cows first.',
  }),
  entry({ date, farmId: 'eikenhof', taskType: 'milking', startTime: '16:30', endTime: '18:30' }),
  entry({
    date,
    workerId: 'trimmer',
    taskType: 'hoof_trimming',
    startTime: '08:00',
    endTime: '15:00',
  }),
];

export const sampleAgency = () => [
  ...ACCOUNTS,
  ...FARMS,
  ...[-8, -7, -2, -1].map(day).flatMap(pastDay),
  ...session({ date: day(-2), farmId: 'rietland', cows: herd(12) }),
  ...[0, 2, 4].map(day).flatMap(comingDay),
  leave({ workerId: 'trimmer', startDate: day(4), endDate: day(6), reason: 'Family wedding' }),
  leave({ startDate: day(14), endDate: day(18), status: 'approved', decidedBy: 'planner' }),
];
