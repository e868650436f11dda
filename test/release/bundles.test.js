import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { RUN_FOLDER } from '../../dev/tools/emulators.js';

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the app, and nothing of dev/, test/ or the server`, () => {
    const folder = join(RUN_FOLDER, 'phones/_expo/static/js', platform);
    const map = readdirSync(folder).find((name) => name.endsWith('.map'));
    const ours = JSON.parse(readFileSync(join(folder, map)))
      .sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
      .map((source) => /^\/(functions\/)?[^/]+/.exec(source)[0]);
    assert.deepEqual(
      new Set(ours),
      new Set(['/index.js', '/App.js', '/assets', '/src', '/functions/domain']),
    );
  });
}
