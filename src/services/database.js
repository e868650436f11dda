import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  onSnapshotsInSync,
  orderBy,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';
import { fromSnapshot, toDocument } from '../../functions/domain/documents.js';

/** Firestore in the domain's terms: queries as data, plain records in and out. */
export function createDatabase(firestore) {
  const build = (description) =>
    query(
      collection(firestore, description.path),
      ...(description.where ?? []).map((condition) => where(...condition)),
      ...(description.orderBy ?? []).map((order) => orderBy(...order)),
      ...(description.limit ? [limit(description.limit)] : []),
    );

  /** Gives null while the answer is only the SDK's cache, which offline is empty and not the truth. */
  function listen(description, onRecords, onError) {
    let records = [];
    const onChange = (snapshot) => {
      const changes = snapshot.docChanges();
      if (changes.length) records = [...records];
      for (const { oldIndex, newIndex, doc: changed } of changes) {
        if (oldIndex >= 0) records.splice(oldIndex, 1);
        if (newIndex >= 0) records.splice(newIndex, 0, fromSnapshot(changed));
      }
      onRecords(snapshot.metadata.fromCache ? null : records);
    };
    return onSnapshot(build(description), { includeMetadataChanges: true }, onChange, onError);
  }

  return {
    fetch: async (description) =>
      (await getDocsFromServer(build(description))).docs.map(fromSnapshot),

    /**
     * Calls back with a list of records for each query. When the SDK reopens its stream, as it does
     * for each new token, the lists catch up in order: none is ever older than one after it.
     */
    watch(descriptions, onResults, onError) {
      const results = descriptions.map(() => null);
      let hasNews = false;
      const stops = descriptions.map((description, index) =>
        listen(
          description,
          (records) => {
            results[index] = records;
            hasNews = true;
          },
          (error) => {
            results[index] = null;
            onError(error);
          },
        ),
      );
      stops.push(
        onSnapshotsInSync(firestore, () => {
          if (!hasNews || results.includes(null)) return;
          hasNews = false;
          onResults([...results]);
        }),
      );
      return () => stops.forEach((stop) => stop());
    },

    watchDocument: (path, id, onRecord, onError) =>
      onSnapshot(
        doc(firestore, path, id),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache)
            onRecord(snapshot.exists() ? fromSnapshot(snapshot) : null);
        },
        onError,
      ),

    // One attempt, and never the SDK's own queue: a write that woke up later could undo newer work.
    transact: (work) =>
      runTransaction(
        firestore,
        (transaction) =>
          work({
            async read(path, id) {
              const snapshot = await transaction.get(doc(firestore, path, id));
              return snapshot.exists() ? fromSnapshot(snapshot) : null;
            },
            write({ path, id, record }) {
              if (record) transaction.set(doc(firestore, path, id), toDocument(record));
              else transaction.delete(doc(firestore, path, id));
            },
          }),
        { maxAttempts: 1 },
      ),

    // Left to itself on a phone, the SDK can take twenty seconds to notice that the signal is back.
    setOnline: (online) => (online ? enableNetwork(firestore) : disableNetwork(firestore)),
  };
}
