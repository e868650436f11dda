import { httpsCallable } from 'firebase/functions';
import { Refusal } from '../../functions/domain/refusal.js';

const USUAL_TIMEOUT_MS = 60_000;
const LONG_TIMEOUTS_MS = { lockPeriod: 540_000, totalRecords: 540_000 };

const CONNECTION_NEEDED = 'Connection needed. Find a signal and try again.';

const MESSAGES = {
  // The SDK's code for a request that never arrived.
  'functions/internal': CONNECTION_NEEDED,
  'functions/unavailable': CONNECTION_NEEDED,
  'functions/deadline-exceeded': 'The server did not answer in time. Try again.',
  'functions/unauthenticated': 'Your sign-in has expired. Sign out and sign in again.',
  'functions/permission-denied': 'Only an active planner may do this',
};

/** `call(name, data)` resolves to the function's answer, and throws a Refusal where it can say why. */
export const createCaller = (functions, network) => async (name, data) => {
  if (!network.getState().online) throw new Refusal(CONNECTION_NEEDED);
  try {
    const timeout = LONG_TIMEOUTS_MS[name] ?? USUAL_TIMEOUT_MS;
    return (await httpsCallable(functions, name, { timeout })(data)).data;
  } catch (error) {
    const message = error.details?.message ?? MESSAGES[error.code];
    throw message ? new Refusal(message, error.details) : error;
  }
};
