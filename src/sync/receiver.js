import { cowsOf, devicesOf, FARMS, SESSIONS } from '../../functions/domain/documents.js';
import { workerDocuments } from '../../functions/domain/queries.js';
import { lacksCows, withCows, withSnapshot } from './copies.js';
import { recordsKeptFrom, sessionsWithCowsKept } from './retention.js';
import { recordsOf } from './tables.js';

/** Keeps the copies up to date: listens to the worker's documents, and fetches changed cows. */
export function createReceiver(phone) {
  const { database, outbox, workerId, deviceId, timing, now, report } = phone;
  const { getCopies, changeCopies, onHealth } = phone;
  const opened = new Set();
  const fetching = new Set();
  let from = recordsKeptFrom(now());
  let stopListening = null;
  let retryTimer;

  function retryLater(error) {
    if (!stopListening) return;
    report('receive', error);
    onHealth(false);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(listen, timing.longestRetryMs);
  }

  function listen() {
    stop();
    const queries = [{ path: FARMS }, ...workerDocuments({ workerId, from })];
    const receipt = { path: devicesOf(workerId), where: [['id', '==', deviceId]] };

    function onResults(results) {
      const [device] = results.at(-1);
      const recordsByPath = new Map();
      queries.forEach(({ path }, index) => {
        recordsByPath.set(path, (recordsByPath.get(path) ?? []).concat(results[index]));
      });
      const snapshot = { recordsByPath, from, commitCount: device?.commitCount ?? 0 };
      onHealth(true);
      changeCopies((copies) => withSnapshot(copies, snapshot, now()));
    }
    // The receipt goes last, so that no list is older than its count says.
    stopListening = database.watch([...queries, receipt], onResults, retryLater);
  }

  function stop() {
    clearTimeout(retryTimer);
    stopListening?.();
    stopListening = null;
  }

  async function fetchCows(session) {
    fetching.add(session.id);
    const cows = await database.fetch({ path: cowsOf(session.id) }).catch(retryLater);
    fetching.delete(session.id);
    if (cows) changeCopies((copies) => withCows(copies, session, cows));
  }

  return {
    listen,
    stop,

    fetchMissingCows() {
      const sessions = recordsOf(getCopies().tables, SESSIONS);
      const kept = sessionsWithCowsKept(sessions, now());
      const isDue = (session) =>
        (kept.includes(session) || opened.has(session.id)) &&
        lacksCows(getCopies(), session) &&
        !fetching.has(session.id) &&
        // The reply to a commit on its way brings the rows for free.
        !outbox.waitingSteps().some((step) => step.docId === session.id);
      sessions.filter(isDue).forEach(fetchCows);
    },

    includeSession: (sessionId) => opened.add(sessionId),

    reachBack(date) {
      if (date >= from) return;
      from = date;
      listen();
    },
  };
}
