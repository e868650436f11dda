import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { RUN_FOLDER, startEmulators } from '../dev/tools/emulators.js';
import { chromiumPath, requireEmulatorTools } from '../dev/tools/prerequisites.js';
import { main, ROOT, run } from '../dev/tools/processes.js';

// The agency's time zone in the tests: it has both clock changes.
process.env.TZ = 'Europe/Amsterdam';

const node = (...args) => run('node', ['--import=./test/support/phoneTransport.js', ...args]);

function nodeTests(...folders) {
  const files = folders.flatMap((folder) =>
    readdirSync(join(ROOT, 'test', folder))
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => join('test', folder, name)),
  );
  // A closed WebChannel leaves a timer of 45 s behind.
  const options = ['--test-reporter=spec', '--test-concurrency=1', '--test-force-exit'];
  return node('--test', ...options, ...files);
}

const bundle = (folder, ...args) =>
  run('expo', ['export', '--output-dir', join(RUN_FOLDER, folder), ...args]);
const bundleForBrowser = () => bundle('web', '--platform=web', 'dev');
const bundleForPhones = () =>
  // Hermes's compiler has no build for Linux on Arm.
  bundle('phones', '--source-maps', ...(process.arch === 'x64' ? [] : ['--no-bytecode']));

const browserTests = () =>
  run('playwright', ['test', '--config=test/acceptance', ...process.argv.slice(3)]);

const SUITES = {
  async all() {
    requireEmulatorTools();
    chromiumPath();
    await nodeTests('domain');
    await run('jest', ['--config=test/native/jest.config.cjs']);
    await bundleForPhones();
    await bundleForBrowser();
    await nodeTests('release');
    await startEmulators();
    await nodeTests('rules', 'functions', 'sync', 'simulation');
    await browserTests();
  },
  async acceptance() {
    chromiumPath();
    await bundleForBrowser();
    await startEmulators();
    await browserTests();
  },
  async soak() {
    await startEmulators('firestore');
    await node('test/simulation/soak.js');
  },
  async bench() {
    chromiumPath();
    await bundleForBrowser();
    for (const part of [
      'sync',
      'empty',
      'worker usual',
      'planner usual',
      'worker large',
      'planner large',
    ]) {
      // An emulator goes on serving a closed page's listeners, and reruns their queries in each write.
      const emulators = await startEmulators();
      await node('test/bench/measure.js', ...part.split(' '));
      await emulators.stop();
    }
    await node('test/bench/measure.js', 'starts');
    await node('test/bench/report.js');
  },
};

main(SUITES[process.argv[2] ?? 'all']);
