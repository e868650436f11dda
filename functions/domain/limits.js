// firestore.rules repeats the limits on what workers write; a test holds the two together.
export const LIMITS = {
  nameLength: 120,
  emailLength: 254,
  noteLength: 1000,
  cowsPerSession: 2000,
  pausesPerRecord: 100,
  leaveDays: 366,
  periodDays: 93,
};
