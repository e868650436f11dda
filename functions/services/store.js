import { fromSnapshot, toDocument } from '../domain/documents.js';

/** Firestore in the domain's terms: plain records in, plain records out. */
export function createStore(firestore) {
  const refTo = (path, id) => firestore.collection(path).doc(id);

  function build({ path, where = [], orderBy = [], select }) {
    let query = firestore.collection(path);
    for (const condition of where) query = query.where(...condition);
    for (const order of orderBy) query = query.orderBy(...order);
    return select ? query.select(...select) : query;
  }

  const reader = (get) => ({
    async read(path, id) {
      const snapshot = await get(refTo(path, id));
      return snapshot.exists ? fromSnapshot(snapshot) : null;
    },
    list: async (query) => (await get(build(query))).docs.map(fromSnapshot),
  });

  const writer = (writes) => ({
    put: (path, record) => void writes.set(refTo(path, record.id), toDocument(record)),
    update: (path, id, fields) => void writes.update(refTo(path, id), toDocument(fields)),
    remove: (path, id) => void writes.delete(refTo(path, id)),
  });

  return {
    ...reader((target) => target.get()),
    transact: (work) =>
      firestore.runTransaction((transaction) =>
        work({ ...reader((target) => transaction.get(target)), ...writer(transaction) }),
      ),
    async batch(fill) {
      const batch = firestore.batch();
      fill(writer(batch));
      await batch.commit();
    },
  };
}
