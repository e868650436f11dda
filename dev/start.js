import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs, styleText } from 'node:util';
import { LOOPBACK, PROJECT_ID, SENT_MAIL, SENT_PUSHES } from './project.js';
import { ACCOUNTS, sampleAgency } from './seed/sampleAgency.js';
import { openAdmin } from './tools/admin.js';
import { startEmulators } from './tools/emulators.js';
import { lanAddress, shareEmulators } from './tools/lan.js';
import { requireFreePort } from './tools/prerequisites.js';
import { main, start } from './tools/processes.js';

const APP_PORT = 8081;

function announce(lines) {
  const rule = '='.repeat(72);
  console.log(
    styleText(
      ['bold', 'green'],
      ['', rule, ...lines.map((line) => `  ${line}`), rule, ''].join('\n'),
    ),
  );
}

function printWhatIsSent(firestore) {
  const onEach = (path, print) =>
    firestore.collection(path).onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) if (type === 'added') print(doc.data());
    });
  onEach(SENT_MAIL, ({ to, text }) => announce([`Mail to ${to}`, text.split('\n')[0]]));
  onEach(SENT_PUSHES, ({ body }) => console.log(`Push to a planner: ${body}`));
}

async function untilServing() {
  const answers = () =>
    fetch(`http://${LOOPBACK}:${APP_PORT}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await answers())) await sleep(300);
}

main(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? lanAddress() : LOOPBACK;

  await requireFreePort(APP_PORT, 'the app');
  const emulators = await startEmulators();
  if (lan) await shareEmulators(host);

  const admin = openAdmin(PROJECT_ID);
  await admin.putAll(sampleAgency());
  printWhatIsSent(admin.firestore);

  const expo = start('expo', ['start', '--port', APP_PORT, lan ? '--lan' : '--localhost'], {
    cwd: import.meta.dirname,
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_UNSTABLE_HEADLESS: '1',
      // Expo listens on "localhost", which on some machines means IPv6 first.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
  });
  const expoStopped = once(expo, 'exit').then(() => Promise.reject(new Error('Expo stopped.')));
  const crashed = Promise.race([emulators.crashed, expoStopped]);
  await Promise.race([untilServing(), crashed]);

  announce([
    `Byrehand is at  http://${host}:${APP_PORT}`,
    `In Expo Go      exp://${host}:${APP_PORT}${lan ? '' : '  (a phone needs "-- --lan")'}`,
    '',
    'Sign in as one of these. The mailed code appears here.',
    ...ACCOUNTS.map(
      ([, { email, role, fullName }]) => `  ${email.padEnd(22)}${role.padEnd(9)}${fullName}`,
    ),
    '',
    'Ctrl-C stops everything.',
  ]);
  await crashed;
});
