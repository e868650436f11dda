import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

// The configuration as a build gets it, after every plugin has had its say.
const { ios, _internal } = JSON.parse(
  execFileSync('expo', ['config', '--type=introspect', '--json']),
);

test('the app config asks Android only for the internet', () => {
  const asked = _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(asked, ['android.permission.INTERNET']);
});

test('the app config asks iOS for no camera, location or other access', () => {
  assert.equal(ios.infoPlist.CFBundleDisplayName, 'Byrehand');
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
});
