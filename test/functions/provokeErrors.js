import { initializeApp } from 'firebase-admin/app';
import { defineFunctions } from '../../functions/defineFunctions.js';

// Run by logs.test.js, which reads what this process writes.
const [projectId, secrets] = process.argv.slice(2);
initializeApp({ projectId });

const fail = (...given) => Promise.reject(new Error(`${secrets} ${JSON.stringify(given)}`));
const functions = defineFunctions({ region: 'europe-west4', sendMail: fail, sendPush: fail });

const snapshot = (data) => ({ data: () => data });
const after = snapshot({
  date: '2027-02-09',
  changedByWorker: true,
  workerRevision: 1,
  note: secrets,
});
const throwing = {
  get email() {
    throw new TypeError(secrets);
  },
};

await functions.onEntryWritten.run({ data: { before: snapshot(undefined), after } });
await Promise.allSettled([functions.requestCode.run({ data: { email: 'worker@example.org' } })]);
await Promise.allSettled([functions.verifyCode.run({ data: throwing })]);
