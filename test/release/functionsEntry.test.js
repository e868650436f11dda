import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineFunctions } from '../../functions/defineFunctions.js';
import * as shipped from '../../functions/index.js';

test('the shipped entry exports every function, and gives the mail secret to one', () => {
  process.env.GCLOUD_PROJECT = 'demo-agency';
  assert.deepEqual(Object.keys(shipped), Object.keys(defineFunctions({})).sort());
  const hasSecret = ({ __endpoint }) => JSON.stringify(__endpoint).includes('SMTP_URL');
  assert.deepEqual(Object.values(shipped).filter(hasSecret), [shipped.requestCode]);
});
