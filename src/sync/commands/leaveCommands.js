import { LEAVE } from '../../../functions/domain/documents.js';
import { holdsDays, sharesDays } from '../../../functions/domain/leave.js';
import { Refusal } from '../../../functions/domain/refusal.js';
import { recordsOf } from '../tables.js';

export const requestLeave =
  (fields) =>
  ({ tables, now, newId }) => {
    if (recordsOf(tables, LEAVE).some((other) => holdsDays(other) && sharesDays(other, fields))) {
      throw new Refusal('Overlaps another request', { field: 'endDate' });
    }
    return [{ type: 'leave.request', docId: newId(), at: now, fields }];
  };

export const withdrawLeave =
  ({ id, type, startDate, endDate }) =>
  ({ now }) => [
    { type: 'leave.withdraw', docId: id, at: now, fields: { type, startDate, endDate } },
  ];
