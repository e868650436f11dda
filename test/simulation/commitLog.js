// The emulator has stored a write that it answers like this, as officeStore.js explains.
const STORED_ALL_THE_SAME = ['unknown', 'cancelled'];

/**
 * Notes each write that really commits, below all faults. Replies can overtake each other, so the
 * order is that of sending: of two commits on one document, the later has read the earlier.
 * Without the receipt, a phone reads it as empty.
 */
export function openCommitLog({ withReceipt }) {
  const sent = [];
  const asRead = (found) => (found?.receipt && !withReceipt ? { ...found, receipt: {} } : found);

  const observe = (database) => ({
    ...database,
    transact(work) {
      const writes = [];
      const reply = database.transact(async ({ read, write }) => {
        const result = await work({
          read: (path, id) => read(path, id).then(asRead),
          write(document) {
            writes.push({ key: `${document.path}/${document.id}`, record: document.record });
            write(document);
          },
        });
        sent.push(
          reply.then(
            () => writes,
            ({ code }) => (STORED_ALL_THE_SAME.includes(code) ? writes : []),
          ),
        );
        return result;
      });
      return reply;
    },
  });

  return { observe, commits: async () => (await Promise.all(sent)).flat() };
}
