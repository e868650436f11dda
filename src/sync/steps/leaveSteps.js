import { LEAVE } from '../../../functions/domain/documents.js';
import { workingDays } from '../../../functions/domain/leave.js';
import { put } from '../tables.js';

function request(existing, { docId, fields, at }, { workerId }) {
  if (existing) return [];
  return [
    put(LEAVE, {
      ...fields,
      id: docId,
      workerId,
      workingDays: workingDays(fields),
      status: 'pending',
      decidedBy: null,
      decisionComment: null,
      createdAt: at,
    }),
  ];
}

function withdraw(existing) {
  if (!existing || existing.status === 'withdrawn') return [];
  if (existing.status !== 'pending') return 'decided';
  return [put(LEAVE, { ...existing, status: 'withdrawn' })];
}

export const leaveSteps = {
  'leave.request': { path: LEAVE, alone: true, apply: request },
  'leave.withdraw': { path: LEAVE, alone: true, apply: withdraw },
};
