import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));

// Nothing here needs the internet, so the tools are told not to look for it.
const OFFLINE = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const running = new Set();

/** Starts a program in a process group of its own, so that it is stopped once, and whole. */
export function start(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...OFFLINE, ...env },
    ...options,
  });
  running.add(child);
  child.on('exit', () => running.delete(child)).on('error', () => running.delete(child));
  return child;
}

export async function run(command, args, options) {
  const [code] = await once(start(command, args, options), 'exit');
  if (code !== 0) throw new Error(`"${[command, ...args.slice(0, 3)].join(' ')}" failed.`);
}

export function stop(child) {
  process.kill(-child.pid, 'SIGINT');
  return once(child, 'exit');
}

let ending;
function end(exitCode, message) {
  if (ending) return;
  if (message) console.error(`\n${message}`);
  ending = Promise.all([...running].map(stop)).then(() => process.exit(exitCode));
}

/** Runs a script's work, and stops all that it started however it ends. */
export function main(work) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(130));
  process.on('uncaughtException', (error) => end(1, error.stack));
  work().then(
    () => end(0),
    (error) => end(1, error.message),
  );
}
