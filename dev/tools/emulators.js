import { once } from 'node:events';
import { copyFileSync, createWriteStream, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../project.js';
import { requireEmulatorTools, requireFreePort } from './prerequisites.js';
import { ROOT, start, stop } from './processes.js';

export const RUN_FOLDER = join(ROOT, 'test/.run');
const CONFIG = join(ROOT, 'test/firebase.json');

/** Resolves once the emulators are ready. Its `crashed` rejects if they stop. */
export async function startEmulators(only = 'auth,firestore,functions') {
  requireEmulatorTools();
  for (const [name, { port }] of Object.entries(JSON.parse(readFileSync(CONFIG)).emulators)) {
    if (port) await requireFreePort(port, `the ${name} emulator`);
  }

  // The CLI refuses rules that lie outside its configuration's folder.
  mkdirSync(RUN_FOLDER, { recursive: true });
  copyFileSync(join(ROOT, 'firestore.rules'), join(RUN_FOLDER, 'firestore.rules'));

  console.log('Starting the Firebase emulators…');
  const cli = start(
    'firebase',
    ['emulators:start', '--config', CONFIG, '--project', PROJECT_ID, '--only', only],
    {
      cwd: RUN_FOLDER,
      stdio: ['ignore', 'pipe', 'pipe'],
      // Otherwise the CLI finds the functions through a port that is open to the network.
      env: { FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    },
  );
  const log = createWriteStream(join(RUN_FOLDER, 'emulators.log'));
  for (const output of [cli.stdout, cli.stderr]) output.pipe(log, { end: false });

  const failure = (what) => new Error(`${what}. See test/.run/emulators.log.`);
  const crashed = once(cli, 'exit').then(() => Promise.reject(failure('The emulators stopped')));
  const ready = new Promise((resolve, reject) => {
    createInterface(cli.stdout).on('line', (line) => {
      if (line.includes('Failed to load function')) reject(failure('The functions did not load'));
      if (line.includes('All emulators ready')) resolve();
    });
  });
  await Promise.race([ready, crashed]);
  return { crashed, stop: () => stop(cli) };
}
