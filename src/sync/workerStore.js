import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../functions/domain/refusal.js';
import { withCommit } from './copies.js';
import { openDrafts } from './drafts.js';
import { openOutbox } from './outbox.js';
import { APPLIED, REJECTIONS } from './outcomes.js';
import { createReceiver } from './receiver.js';
import { createSender } from './sender.js';
import { loadDeviceId, openShelf } from './shelf.js';
import { applySteps } from './steps/applySteps.js';
import { openStoredCopies } from './storedCopies.js';

const TIMING = { attemptMs: 20_000, firstRetryMs: 500, longestRetryMs: 30_000 };

/** A shelf for what exists nowhere else. When a write fails, the stored copies make room for it. */
function withRoomMade(shelf, storedCopies, report) {
  const write = (pairs) =>
    shelf
      .write(pairs)
      .catch(() => storedCopies.dropHistory().then(() => shelf.write(pairs)))
      .catch(() => storedCopies.dropAll().then(() => shelf.write(pairs)))
      .catch((error) => {
        report('store action', error);
        throw new Refusal(
          "Not saved: this phone's storage is full. Free some space, or find a signal.",
        );
      });
  return { ...shelf, write };
}

/**
 * Everything that one worker has on this phone. `state.tables` is the copies with the waiting steps
 * applied, so screens never wait on the network.
 */
export async function openWorkerStore(options) {
  const { workerId, storage, database, newId, report, onRejected } = options;
  const { now = () => Date.now(), timing = TIMING } = options;

  const storedCopies = openStoredCopies({ storage, userId: workerId, now, report });
  const shelf = (kind) => withRoomMade(openShelf(storage, workerId, kind), storedCopies, report);
  const [deviceId, outbox, drafts, loaded] = await Promise.all([
    loadDeviceId(storage, newId),
    openOutbox({ actionShelf: shelf('action'), rejectedShelf: shelf('rejected'), newId }),
    openDrafts(shelf('draft')),
    storedCopies.load(),
  ]);

  let copies = { ...loaded, commitCount: 0 };
  let closed = false;
  const turn = new Mutex();
  const state = createStore(() => ({ online: false, receiving: true, ...view() }));

  function queue() {
    return { waiting: outbox.actions(), rejected: outbox.rejected() };
  }

  function view() {
    const { loadedFrom, lastSyncAt } = copies;
    // Where copies were dropped for room, waiting work still shows, from what its steps carry.
    const steps = outbox
      .waitingSteps()
      .map((step) => (loadedFrom ? step : { ...step, afterGap: true }));
    const { tables } = applySteps(copies.tables, steps, workerId);
    return { tables, loadedFrom, lastSyncAt, ...queue() };
  }

  function fetchMissingCows() {
    if (state.getState().online) receiver.fetchMissingCows();
  }

  function changeCopies(change) {
    if (closed) return;
    copies = change(copies);
    state.setState(view());
    storedCopies.save(copies).catch((error) => report('store copies', error));
    fetchMissingCows();
  }

  const link = { database, outbox, workerId, deviceId, timing, report };

  const receiver = createReceiver({
    ...link,
    now,
    getCopies: () => copies,
    changeCopies,
    onHealth: (receiving) => state.setState({ receiving }),
  });

  let hasOutcomes = false;
  const sender = createSender({
    ...link,
    onOutcomes(steps, { outcomes, commit }) {
      hasOutcomes = true;
      outbox.recordOutcomes(steps, outcomes);
      changeCopies((before) => (commit ? withCommit(before, commit, now()) : before));
      const rejection = outcomes.find((outcome) => outcome !== APPLIED);
      if (rejection) onRejected(rejection);
    },
    async clearFinished() {
      if (!hasOutcomes) return;
      // Copies first: a crash in between must not leave the work in neither place.
      await storedCopies.save(copies);
      await outbox.clearFinished();
      hasOutcomes = false;
      state.setState(queue());
    },
  });

  async function perform(command) {
    const { tables } = state.getState();
    const steps = command({ tables, workerId, now: now(), newId });
    const trial = applySteps(tables, steps, workerId);
    const reason = trial.outcomes.find((outcome) => outcome !== APPLIED);
    if (reason) throw new Refusal(REJECTIONS[reason], { reason });
    if (!trial.writes.length) return [];

    await outbox.add(steps);
    const unchanged = state.getState().tables === tables;
    state.setState(unchanged ? { tables: trial.tables, ...queue() } : view());
    sender.wake();
    return steps;
  }

  receiver.listen();

  return {
    state,
    drafts,
    reachBack: receiver.reachBack,
    wake: sender.wake,

    /** Resolves to the command's steps once they are on disk, and not before. */
    perform: (command) => turn.runExclusive(() => perform(command)),

    async dismiss(rejectedIds) {
      await outbox.dismiss(rejectedIds);
      state.setState(queue());
    },

    setOnline(online) {
      if (closed || online === state.getState().online) return;
      state.setState({ online });
      if (online) sender.start();
      else sender.stop();
    },

    refresh() {
      receiver.listen();
      sender.wake();
    },

    openSession(sessionId) {
      receiver.includeSession(sessionId);
      fetchMissingCows();
    },

    close() {
      closed = true;
      sender.stop();
      receiver.stop();
      return storedCopies.idle();
    },
  };
}
