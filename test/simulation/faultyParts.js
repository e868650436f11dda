import { failure, NEVER } from '../support/phone.js';

// Storage and a link that do as `faults` says. `step()` comes before and after each operation, and
// never returns once the app is killed.

export function faultyStorage(storage, faults, step) {
  const guarded =
    (operation) =>
    async (...given) => {
      await step();
      const result = await operation(...given);
      await step();
      return result;
    };

  // A failing write leaves the first half of its keys written, as on iOS.
  const mayFail = (write) => async (items) => {
    if (!faults.failingWrites) return write(items);
    faults.failingWrites--;
    await write(items.slice(0, Math.floor(items.length / 2)));
    throw new Error('disk I/O error');
  };

  return {
    getItem: guarded(storage.getItem),
    getAllKeys: guarded(storage.getAllKeys),
    multiGet: guarded(storage.multiGet),
    multiSet: guarded(mayFail(storage.multiSet)),
    multiRemove: guarded(mayFail(storage.multiRemove)),
  };
}

export function faultyLink({ signedIn, signedOut }, faults, step) {
  const database = () => (faults.expired ? signedOut : signedIn);

  async function travel() {
    await step();
    if (faults.hopsToStall-- === 0) await faults.stall;
    if (faults.offline) throw failure('unavailable');
  }

  async function roundTrip(request) {
    await travel();
    const reply = await request();
    await travel();
    return reply;
  }

  return {
    fetch: (query) => roundTrip(() => database().fetch(query)),

    async transact(work) {
      const reply = await roundTrip(() =>
        database().transact(async (transaction) => {
          const result = await work(transaction);
          await travel();
          return result;
        }),
      );
      const { lostReply } = faults;
      faults.lostReply = null;
      if (lostReply === 'reset') throw failure('unavailable');
      return lostReply === 'silence' ? NEVER : reply;
    },

    watch(queries, onResults, onError) {
      let inOrder = Promise.resolve();
      let stopped = false;
      const deliver = (results) => {
        const { silence } = faults;
        inOrder = Promise.all([inOrder, silence]).then(() => stopped || onResults(results));
      };
      const stop = database().watch(queries, deliver, onError);
      return () => {
        stopped = true;
        stop();
      };
    },
  };
}
