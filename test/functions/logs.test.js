import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { devicesOf } from '../../functions/domain/documents.js';
import { openServer } from '../support/server.js';

test('failures are logged as a place and a code, with no name, cow, note, address or code', async () => {
  const server = openServer('demo-handlers');
  await server.reset([[devicesOf('planner'), { id: 'phone', pushToken: 'token' }]]);

  const args = [
    'test/functions/provokeErrors.js',
    server.projectId,
    'Femke Veldkamp NL531748268 kicks',
  ];
  const { stdout, stderr } = await promisify(execFile)('node', args);

  const logged = (place, code) => ({ severity: 'ERROR', message: 'failure', place, code });
  assert.deepEqual(
    (stdout + stderr)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    [logged('onEntryWritten', 'Error'), logged('mail', 'Error'), logged('verifyCode', 'TypeError')],
  );
});
