import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { repairs } from '../support/listenerRepair.js';
import { SEED as seed } from '../support/seed.js';
import { runEpisode } from './episode.js';
import { episodes } from './events.js';
import { FAULTS } from './faultyPhone.js';

const EPISODES = 180;
const options = { seed, numRuns: EPISODES, endOnFailure: true };

function playing(given) {
  let played = 0;
  return fc.asyncProperty(episodes, async (events) => {
    await runEpisode(events, given);
    if (++played % 20 === 0) console.log(`${played} episodes hold.`);
  });
}

console.log(`Seed ${seed}: ${EPISODES} episodes, which take 10 to 15 minutes.`);
const blind = await fc.check(playing({ withReceipt: false }), options);
assert.ok(
  blind.errorInstance instanceof assert.AssertionError,
  'The judge passed a run without the receipt.',
);
console.log(`Without the receipt, episode ${blind.numRuns} fails, as it should.`);

const counts = {};
const { failed, numRuns, errorInstance } = await fc.check(playing({ counts }), options);
if (failed) throw new Error(`Episode ${numRuns} failed.`, { cause: errorInstance });

const faults = FAULTS.reduce((sum, name) => sum + counts[name], 0);
assert.ok(counts.tap >= 10_000 && faults >= 1000, 'The run was too short.');
console.log(
  `Repairs of the emulator's own faults: ${repairs.behind} listeners behind, ` +
    `${repairs.unanswered} queries unanswered, ${repairs.wrong} answered wrongly.`,
);
console.log(FAULTS.map((name) => `${name}: ${counts[name]}`).join(', '));
console.log(
  `${counts.tap} saved actions, ${counts.office} by the office, ${faults} faults: ` +
    `${counts.arrived} arrived, ${counts.superseded} superseded, ${counts.rejected} rejected, ` +
    `${counts.tap - counts.arrived - counts.superseded - counts.rejected} lost.`,
);
