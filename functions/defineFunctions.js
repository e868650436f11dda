import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { write as writeLog } from 'firebase-functions/logger';
import { ValidationError } from 'yup';
import { ENTRIES, USERS } from './domain/documents.js';
import { errorReport } from './domain/errorReport.js';
import { Refusal } from './domain/refusal.js';
import * as directory from './handlers/directory.js';
import * as leave from './handlers/leave.js';
import { notifyPlanners } from './handlers/notices.js';
import * as planning from './handlers/planning.js';
import * as records from './handlers/records.js';
import * as signIn from './handlers/signIn.js';
import { createStore } from './services/store.js';

const report = (place, error) =>
  writeLog({ severity: 'ERROR', message: 'failure', ...errorReport(place, error) });

async function requireActivePlanner(store, auth) {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in first');
  // The claim outlives a deactivation, so the user's document decides.
  const user = auth.token.role === 'planner' && (await store.read(USERS, auth.uid));
  if (!user?.active || user.role !== 'planner') {
    throw new HttpsError('permission-denied', 'Only an active planner may do this');
  }
}

function toHttpsError(place, error) {
  if (error instanceof HttpsError) return error;
  const refuse = (code, details) =>
    new HttpsError(code, error.message, { message: error.message, ...details });
  if (error instanceof ValidationError) return refuse('invalid-argument', { field: error.path });
  if (error instanceof Refusal) {
    return refuse('failed-precondition', { field: error.field, reason: error.reason });
  }
  // Left uncaught, the error would be logged whole.
  report(place, error);
  return new HttpsError('unknown', 'The server could not finish this');
}

/** Every Cloud Function, given the ways out to mail and push. */
export function defineFunctions({ region, sendMail, mailSecrets = [], sendPush }) {
  const store = createStore(getFirestore());
  const services = { store, auth: getAuth(), sendMail, sendPush, report };

  const callable = (name, { schema, run, options }) =>
    onCall(
      { region, secrets: name === 'requestCode' ? mailSecrets : [], ...options },
      async ({ auth, data }) => {
        try {
          if (!(name in signIn)) await requireActivePlanner(store, auth);
          const input = await schema.validate(data ?? {}, { stripUnknown: true });
          return await run(input, { ...services, callerId: auth?.uid, now: Date.now() });
        } catch (error) {
          throw toHttpsError(name, error);
        }
      },
    );

  const handlers = Object.entries({ ...signIn, ...planning, ...leave, ...records, ...directory });

  return {
    ...Object.fromEntries(handlers.map(([name, handler]) => [name, callable(name, handler)])),
    onEntryWritten: onDocumentWritten({ region, document: `${ENTRIES}/{id}` }, ({ data }) =>
      notifyPlanners({ before: data.before.data(), after: data.after.data() }, services).catch(
        (error) => report('onEntryWritten', error),
      ),
    ),
  };
}
