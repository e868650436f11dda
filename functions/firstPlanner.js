import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { activePlanners } from './domain/queries.js';
import { createUser } from './handlers/directory.js';
import { createStore } from './services/store.js';

const USAGE =
  'Usage: npm run first-planner -- --project <id> --name "<full name>" --email <address>';

try {
  const text = { type: 'string' };
  const { project, name, email } = parseArgs({
    options: { project: text, name: text, email: text },
  }).values;
  if (!project || !name || !email) throw new Error(USAGE);

  const person = await createUser.schema.validate({ fullName: name, email, role: 'planner' });
  const store = createStore(getFirestore(initializeApp({ projectId: project })));
  if ((await store.list(activePlanners())).length) {
    throw new Error('This agency already has a planner, who can add others under Admin.');
  }
  await createUser.run(person, { store, now: Date.now() });
  console.log(`${person.fullName} can now sign in with ${person.email}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
