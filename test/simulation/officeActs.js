import { day, entry } from '../../dev/seed/builders.js';
import { ENTRIES, LEAVE } from '../../functions/domain/documents.js';
import { decideLeave } from '../../functions/handlers/leave.js';
import {
  acknowledgeEntry,
  cancelEntry,
  deleteEntry,
  saveEntry,
} from '../../functions/handlers/planning.js';
import { lockPeriod } from '../../functions/handlers/records.js';

// As the worker's taps, with a handler and its input in place of a command.

export const OFFICE_ACTS = {
  plan: ({ dice, note }) => [
    saveEntry,
    entry({ isNew: true, date: day(dice % 30), note })[1],
    { note },
  ],
  edit: ({ pick, note }) => [saveEntry, { ...pick(ENTRIES), note }, { note }],
  reassign: ({ pick }) => [saveEntry, { ...pick(ENTRIES), workerId: 'other', note: null }, null],
  cancel: ({ pick }) => [cancelEntry, pick(ENTRIES)],
  delete: ({ pick }) => [deleteEntry, pick(ENTRIES), null],
  acknowledge: ({ pick }) => [acknowledgeEntry, pick(ENTRIES)],
  approve: ({ pick }) => [decideLeave, { id: pick(LEAVE).id, status: 'approved' }],
  lock: () => [lockPeriod, { from: day(-2), to: day(2) }],
};
