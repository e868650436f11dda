import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runEpisode } from './episode.js';
import { episodes } from './events.js';

test('two phones and the office lose and repeat nothing under random faults', async (context) => {
  const counts = {};
  const holds = fc.asyncProperty(episodes, (events) => runEpisode(events, { counts }));
  await fc.assert(holds, { seed: 7, numRuns: 6, endOnFailure: true });
  context.diagnostic(JSON.stringify(counts));
  assert.ok(counts.arrived > 100 && counts.superseded > 0 && counts.rejected > 0);
});

test('without the receipt, the same judge fails a lost reply', async () => {
  const events = [
    { kind: 'fault', name: 'lost reply', dice: 1 },
    { kind: 'tap', name: 'stopOrCorrect' },
    { kind: 'relief', name: 'waitForSync' },
  ];
  await runEpisode(events);
  await assert.rejects(runEpisode(events, { withReceipt: false }), /wrong fate/);
});
