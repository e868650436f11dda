import pTimeout, { TimeoutError } from 'p-timeout';
import { commitRun, NoReceipt, takeRun } from './commitRun.js';

const LARGEST_RUN = 400;
const REFUSALS_TO_SET_ASIDE = 3;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

const half = (run) => Math.ceil(run.length / 2);

/** The one sender: empties the outbox in order, and tries again later when it cannot. */
export function createSender({ outbox, timing, onOutcomes, clearFinished, report, ...link }) {
  let size = LARGEST_RUN;
  let enabled = false;
  let sending = false;
  let wokenMeanwhile = false;
  let failures = 0;
  let retryTimer;
  let attempt;

  async function send(run) {
    const current = (attempt = new AbortController());
    const { signal } = current;
    try {
      const commit = commitRun(run, { ...link, outbox, isAbandoned: () => signal.aborted });
      onOutcomes(run, await pTimeout(commit, { milliseconds: timing.attemptMs, signal }));
    } finally {
      current.abort();
    }
  }

  async function drain() {
    let allowed = LARGEST_RUN;
    let refusals = 0;
    while (enabled) {
      await clearFinished();
      const run = takeRun(outbox.waitingSteps(), Math.min(size, allowed));
      if (!run.length || !enabled) return;
      const began = performance.now();
      try {
        await send(run);
        refusals = 0;
        const wasQuick = performance.now() - began < timing.attemptMs / 8;
        if (wasQuick) size = Math.min(size * 4, LARGEST_RUN);
      } catch (error) {
        if (error instanceof NoReceipt) throw error;
        if (!REFUSAL_CODES.includes(error.code)) {
          // A weak signal may still carry a smaller run.
          if (error instanceof TimeoutError || error.code === 'unavailable') size = half(run);
          throw error;
        }
        // Halving finds a step that the rules refuse, or a size within their look-up limit.
        allowed = half(run);
        // An office edit between read and commit is refused too, so once proves nothing.
        if (run.length === 1 && ++refusals === REFUSALS_TO_SET_ASIDE) {
          report('step refused', error);
          onOutcomes(run, { outcomes: ['refused'] });
          allowed = LARGEST_RUN;
          refusals = 0;
        }
      }
    }
  }

  async function wake() {
    wokenMeanwhile = sending;
    if (sending || !enabled) return;
    sending = true;
    clearTimeout(retryTimer);
    try {
      await drain();
      failures = 0;
    } catch (error) {
      if (enabled) {
        report('send', error);
        const wait = Math.min(timing.firstRetryMs * 2 ** failures++, timing.longestRetryMs);
        retryTimer = setTimeout(wake, wait);
      }
    }
    sending = false;
    if (wokenMeanwhile) wake();
  }

  return {
    wake,
    start() {
      enabled = true;
      size = LARGEST_RUN;
      failures = 0;
      wake();
    },
    stop() {
      enabled = false;
      clearTimeout(retryTimer);
      attempt?.abort();
    },
  };
}
