import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK } from '../project.js';

const onPath = (name) => which.sync(name, { nothrow: true });
const missing = (what) => new Error(`${what} was not found. The README names what to have first.`);

export function requireEmulatorTools() {
  if (!onPath('firebase')) throw missing('The Firebase CLI ("firebase")');
  // Run rather than looked up: macOS has a "java" that only says that there is no Java.
  if (spawnSync('java', ['-version']).status !== 0) throw missing('Java ("java")');
}

export function chromiumPath() {
  const named = process.env.CHROMIUM;
  const names = named ? [named] : ['chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map(onPath).find(Boolean);
  if (!path) throw missing('Chromium (on PATH, or named in CHROMIUM)');
  return path;
}

export async function requireFreePort(port, purpose) {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port}, for ${purpose}, is busy. Is "npm run dev" already running?`);
  });
  await once(probe.close(), 'close');
}
