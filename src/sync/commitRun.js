import { devicesOf } from '../../functions/domain/documents.js';
import { actionNameOf } from './outbox.js';
import { APPLIED } from './outcomes.js';
import { applySteps, STEP_TYPES } from './steps/applySteps.js';
import { put, withDocuments } from './tables.js';

const READS_PER_RUN = 60;

const keyOf = ({ path, id }) => `${path}/${id}`;

function readsOf(step) {
  const { path, alsoReads } = STEP_TYPES[step.type];
  return [{ path, id: step.docId }, alsoReads?.(step)].filter(Boolean);
}

/** The oldest steps that can share a commit. A step never passes one on a document that it reads. */
export function takeRun(waiting, size) {
  const run = [];
  const reads = new Set();
  const closed = new Set();
  for (const step of waiting) {
    if (run.length >= size || reads.size >= READS_PER_RUN) break;
    const keys = readsOf(step).map(keyOf);
    const [document] = keys;
    const { alone } = STEP_TYPES[step.type];
    if (!keys.some((key) => closed.has(key)) && !(alone && reads.has(document))) {
      run.push(step);
      keys.forEach((key) => reads.add(key));
    }
    if (alone) closed.add(document);
  }
  return run;
}

/** The receipt could not be read, which says nothing about the steps: no link, or no access. */
export class NoReceipt extends Error {
  constructor({ code }) {
    super('The receipt could not be read');
    this.code = code;
  }
}

/**
 * Applies a run to the server in one transaction, along with this phone's receipt: the outcome of
 * each step that has landed and may still be in the outbox. A step in the receipt is not applied
 * again, and of two attempts that read the same receipt only one can commit.
 */
export const commitRun = (run, { database, outbox, workerId, deviceId, isAbandoned }) =>
  database.transact(async ({ read, write }) => {
    const wanted = new Map(run.flatMap(readsOf).map((target) => [keyOf(target), target]));
    const [deviceRead, documentsRead] = await Promise.allSettled([
      read(devicesOf(workerId), deviceId),
      Promise.all(
        [...wanted.values()].map(async ({ path, id }) => ({
          path,
          id,
          record: await read(path, id),
        })),
      ),
    ]);
    if (deviceRead.reason) throw new NoReceipt(deviceRead.reason);
    if (documentsRead.reason) throw documentsRead.reason;
    const device = deviceRead.value ?? { id: deviceId, receipt: {}, commitCount: 0 };

    // After the receipt: an action that is still stored cannot have been pruned from it.
    const stored = await outbox.storedNames();
    const isStored = (stepId) => stored.has(actionNameOf(stepId));
    if (isAbandoned()) throw new Error('This attempt was given up');

    const isFresh = ({ id }) => isStored(id) && !(id in device.receipt);
    const fresh = run.filter(isFresh);
    const before = withDocuments({}, documentsRead.value);
    const { outcomes, writes } = applySteps(before, fresh, workerId);

    const receipt = Object.fromEntries([
      ...Object.entries(device.receipt).filter(([id]) => isStored(id)),
      ...fresh.map(({ id }, index) => [id, outcomes[index]]),
    ]);
    const commitCount = device.commitCount + 1;
    writes.forEach(write);
    write(put(devicesOf(workerId), { id: deviceId, receipt, commitCount }));

    const outcomeOf = ({ id }) => receipt[id] ?? APPLIED;
    const writtenEarlier = run
      .filter((step) => !isFresh(step) && outcomeOf(step) === APPLIED)
      .flatMap((step) => STEP_TYPES[step.type].writesUnread?.(step) ?? []);

    return {
      outcomes: run.map(outcomeOf),
      commit: {
        before,
        commitCount,
        writtenEarlier,
        documents: [...documentsRead.value, ...writes],
      },
    };
  });
