import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as queries from '../../functions/domain/queries.js';

const date = '2027-02-09';
const REQUIRED = { date, from: date, to: date, startDate: date, endDate: date, email: 'a' };
const OPTIONAL = [{}, { workerId: 'a' }, { farmId: 'a' }, { workerId: 'a', farmId: 'a' }];

// Firestore needs a composite index wherever an order or a range meets a second field.
function indexFor({ path, where, orderBy }) {
  const ascending = (conditions) => [...new Set(conditions.map(([field]) => `${field} asc`))];
  const equalities = where.filter(([, operator]) => ['==', 'in'].includes(operator));
  const ranges = where.filter((condition) => !equalities.includes(condition));
  const ordered = orderBy?.map((order) => order.join(' ')) ?? ascending(ranges);
  const fields = [...ascending(equalities), ...ordered];
  return ordered.length && fields.length > 1 ? [`${path}: ${fields.join(', ')}`] : [];
}

test('firestore.indexes.json has exactly the indexes that the queries need', () => {
  const needed = Object.values(queries)
    .flatMap((build) => OPTIONAL.flatMap((filter) => build({ ...REQUIRED, ...filter })))
    .flatMap(indexFor);
  const declared = JSON.parse(readFileSync('firestore.indexes.json')).indexes.map(
    ({ collectionGroup, fields }) =>
      `${collectionGroup}: ${fields.map(({ fieldPath, order }) => `${fieldPath} ${{ ASCENDING: 'asc', DESCENDING: 'desc' }[order]}`).join(', ')}`,
  );
  assert.deepEqual(new Set(declared), new Set(needed));
});
