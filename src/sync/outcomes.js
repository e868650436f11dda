import { LIMITS } from '../../functions/domain/limits.js';
import { LOCKED_MESSAGE } from '../../functions/domain/records.js';
import { EDIT_OBSTACLES } from '../../functions/domain/schedule.js';

// Outcomes are stored in receipts and with rejected steps, so their keys must not change.

export const APPLIED = 'applied';

export const REJECTIONS = {
  ...EDIT_OBSTACLES,
  locked: LOCKED_MESSAGE,
  'office-changed': 'The office changed this entry',
  'entry-gone': 'This entry was removed from your schedule',
  newer: 'A later change was made on your other phone',
  decided: 'The office had already decided this request',
  'record-gone': 'This record no longer exists',
  'cow-gone': 'This cow was deleted on your other phone',
  'needs-cow': 'A finished session needs at least one cow',
  'has-cows': 'This session has cows in it',
  'session-full': `A session holds at most ${LIMITS.cowsPerSession} cows`,
  refused: 'The server did not accept this',
  unreadable: 'This phone could not read what it had saved',
};
