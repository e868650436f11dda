import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressSchema, codeSchema } from '../../functions/domain/directory.js';
import { errorReport } from '../../functions/domain/errorReport.js';
import { nameField, noteField } from '../../functions/domain/fields.js';
import { searchIn } from '../../src/utils/search.js';

const address = (email) => addressSchema.validateSync({ email }).email;

test('addresses are cleaned, and ambiguous ones refused', () => {
  for (const typed of [
    'Worker@Example.org ',
    'Femke V <worker@example.org>',
    'mailto:worker@example.org\n',
  ]) {
    assert.equal(address(typed), 'worker@example.org');
  }
  for (const typed of ['wor ker@example.org', 'a@example.org, b@example.org', 'worker']) {
    assert.throws(() => address(typed), /Enter one address/);
  }
});

test('a pasted code keeps its leading zero', () => {
  for (const code of [' 048213 ', '048 213', '048-213'])
    assert.equal(codeSchema.validateSync({ code }).code, '048213');
  assert.throws(() => codeSchema.validateSync({ code: '48213' }), /6 digits/);
});

test('names and notes are tidied, and too long a text says how long it is', () => {
  assert.equal(nameField('').validateSync('  Zoe\u0308 \n de  Wit '), 'Zoë de Wit');
  assert.equal(noteField().validateSync(' \n '), null);
  assert.equal(noteField().validateSync('🐄 cut \ud83d'), '🐄 cut');
  assert.throws(
    () => noteField().validateSync('x'.repeat(1001)),
    /at most 1000 characters \(now 1001\)/,
  );
  assert.throws(() => nameField('').validateSync('x'.repeat(121)), /at most 120/);
});

test('search ignores case, accents and word order, and takes symbols as text', () => {
  const names = ['Café Zoë, Ommen', 'De Hoek (oost), Raalte'];
  assert.deepEqual(searchIn(names, String)(' ommen  ZOE'), [names[0]]);
  assert.deepEqual(searchIn(names, String)('('), [names[1]]);
});

test('an error report holds a code and a place, and nothing that a user typed', () => {
  const error = new TypeError('Femke NL531748268');
  assert.deepEqual(errorReport('screen', error), { place: 'screen', code: 'TypeError' });
  assert.equal(errorReport('', { code: 'auth/user-disabled' }).code, 'auth/user-disabled');
  for (const code of ['NL531748268', 'worker@example.org', '048213', 'Femke']) {
    assert.equal(errorReport('', { code }).code, 'unknown');
  }
});
