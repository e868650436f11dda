import { LEAVE } from '../domain/documents.js';
import { idField } from '../domain/fields.js';
import { decisionSchema, sharesDays } from '../domain/leave.js';
import { leaveNotOverBy } from '../domain/queries.js';
import { Refusal } from '../domain/refusal.js';

export const decideLeave = {
  schema: decisionSchema.shape({ id: idField() }),
  run: ({ id, status, decisionComment }, { store, callerId }) =>
    store.transact(async ({ read, list, update }) => {
      const request = await read(LEAVE, id);
      if (!request) throw new Refusal('This request no longer exists');
      if (request.status !== 'pending') {
        throw new Refusal(`This request was already ${request.status}`);
      }
      // Two offline phones can each ask for the same days.
      const others = status === 'approved' ? await list(leaveNotOverBy(request)) : [];
      if (others.some((other) => other.status === 'approved' && sharesDays(other, request))) {
        throw new Refusal('Overlaps leave that is already approved');
      }
      update(LEAVE, id, { status, decisionComment, decidedBy: callerId });
    }),
};
