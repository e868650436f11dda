import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanCowId, isValidCowId } from '../../functions/domain/cowId.js';
import {
  cowSchema,
  findSameCow,
  repeatedRowIds,
  SOUND_COW,
  toggleBlock,
  toggleClaw,
  toggleFinding,
} from '../../functions/domain/trimming.js';

const stored = (cowId) => cowSchema.validateSync({ ...SOUND_COW, cowId }).cowId;

test('IDs are accepted whole, as people type and paste them', () => {
  assert.deepEqual(
    ['7', '212', 'UK 321654 100218', '840 003 214 587 906', '\u200enl\u00a05317.4826–8\n'].map(
      stored,
    ),
    ['7', '212', 'UK321654100218', '840003214587906', 'NL531748268'],
  );
});

test('other IDs are refused, saying what an ID looks like', () => {
  for (const typed of ['NL1', '   ', '', '1234567890123456', '12/34', 'ßß12', '🐄🐄🐄🐄']) {
    assert.equal(isValidCowId(typed), false, typed);
    assert.throws(() => stored(typed), /4 to 15 letters and digits/);
  }
});

const isSameCow = (first, second) =>
  !!findSameCow([{ id: 'a', cowId: cleanCowId(first) }], { id: 'b', cowId: cleanCowId(second) });

test('spellings of one cow are the same cow', () => {
  assert.ok(isSameCow('NL531748268', 'nl 5317-4826-8'));
  assert.ok(isSameCow('NL531748268', '528 000531748268'));
  assert.ok(isSameCow('BE531748268', '056000531748268'));
  assert.ok(isSameCow('42', '0042'));
});

test('a short number or another country is a different cow', () => {
  for (const other of ['4826', '531748268', 'BE531748268'])
    assert.ok(!isSameCow('NL531748268', other));
  assert.ok(!isSameCow('BE531748268', '56000531748268'));
  assert.ok(!isSameCow('42', '000000000000042'));
});

test('a block selects its claw, and unselecting the claw removes the block', () => {
  const blocked = toggleBlock(SOUND_COW, 'RH');
  assert.deepEqual([blocked.claws, blocked.blockedClaws], [['RH'], ['RH']]);
  assert.deepEqual(toggleBlock(blocked, 'RH'), { ...SOUND_COW, claws: ['RH'] });
  assert.deepEqual(toggleClaw(blocked, 'RH'), SOUND_COW);
});

test('"none" excludes the other findings', () => {
  const lame = toggleFinding(toggleFinding(SOUND_COW, 'heel_erosion'), 'sole_ulcer');
  assert.deepEqual(lame.findings, ['sole_ulcer', 'heel_erosion']);
  assert.deepEqual(toggleFinding(lame, 'none').findings, ['none']);
  assert.deepEqual(toggleFinding(toggleFinding(lame, 'sole_ulcer'), 'heel_erosion').findings, [
    'none',
  ]);
});

test('the later of two rows for one cow is marked', () => {
  const rows = ['42', '7', '0042'].map((cowId, id) => ({ id, cowId }));
  assert.deepEqual([...repeatedRowIds(rows)], [2]);
});
