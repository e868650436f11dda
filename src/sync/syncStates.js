import { ENTRIES, FEEDINGS, LEAVE, SESSIONS } from '../../functions/domain/documents.js';
import { STEP_TYPES } from './steps/applySteps.js';

/** Derived from the outbox, so a count can never disagree with it. A tap counts under its first step. */
export const syncStates = ({ waiting, lastSyncAt }) =>
  [ENTRIES, LEAVE, SESSIONS, FEEDINGS].map((entityName) => ({
    entityName,
    pendingCount: waiting.filter(([step]) => STEP_TYPES[step.type].path === entityName).length,
    lastSyncAt,
  }));
