import { collection, doc, getDoc, getDocs, query, where, writeBatch } from 'firebase/firestore';
import { after } from 'node:test';
import { toDocument } from '../../functions/domain/documents.js';
import { connectAs, disconnectAll } from '../support/clients.js';
import { openServer } from '../support/server.js';

export const server = openServer('demo-rules');
after(disconnectAll);

const passes = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Each request resolves to whether the rules let it through. */
export function clientOf(userId, role) {
  const firestore = connectAs(server.projectId, userId, role);
  return {
    get: (path, id) => passes(getDoc(doc(firestore, path, id))),
    list: (path, ...conditions) =>
      passes(
        getDocs(query(collection(firestore, path), ...conditions.map((one) => where(...one)))),
      ),

    /** Commits `[path, record]` pairs together. A bare id in place of a record deletes it. */
    write(...documents) {
      const batch = writeBatch(firestore);
      for (const [path, record, id = record.id] of documents) {
        if (typeof record === 'string') batch.delete(doc(firestore, path, record));
        else batch.set(doc(firestore, path, id), toDocument(record));
      }
      return passes(batch.commit());
    },

    /** As `write`, with `fields` stored exactly as given. */
    writeRaw([path, record], fields, ...others) {
      const batch = writeBatch(firestore);
      const data = Object.entries({ ...toDocument(record), ...fields }).filter(
        ([, value]) => value !== undefined,
      );
      batch.set(doc(firestore, path, record.id), Object.fromEntries(data));
      for (const [otherPath, other] of others)
        batch.set(doc(firestore, otherPath, other.id), toDocument(other));
      return passes(batch.commit());
    },
  };
}

export const changed = ([path, record], fields) => [path, { ...record, ...fields }];
export const deletion = ([path, record]) => [path, record.id];
