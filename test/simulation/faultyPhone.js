import assert from 'node:assert/strict';
import { FEEDINGS, LEAVE, SESSIONS } from '../../functions/domain/documents.js';
import { openStoredCopies } from '../../src/sync/storedCopies.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { NEVER, openPhone, QUICK_RETRIES } from '../support/phone.js';
import { faultyLink, faultyStorage } from './faultyParts.js';

const HOUR = 3_600_000;
const CLOCK_ERRORS = [3, -5, 11, 365 * 24, -365 * 24].map((hours) => hours * HOUR);
const NO_FAULTS = {
  offline: false,
  expired: false,
  lostReply: null,
  failingWrites: 0,
  hopsToStall: -1,
  stepsToLive: -1,
};

const FAULT_EFFECTS = {
  'going offline'({ faults, untilRecovery, app }) {
    Object.assign(faults, { offline: true, silence: untilRecovery() });
    app.setOnline(false);
  },
  'stalled link': ({ faults, dice, untilRecovery }) =>
    Object.assign(faults, { hopsToStall: dice % 3, stall: untilRecovery() }),
  'late snapshots': ({ faults, untilRecovery }) =>
    Object.assign(faults, { silence: untilRecovery() }),
  'lost reply': ({ faults, dice }) => (faults.lostReply = dice % 2 ? 'reset' : 'silence'),
  kill: ({ faults, dice }) => (faults.stepsToLive = dice % 14),
  'failed storage write': ({ faults, dice }) => (faults.failingWrites = 1 + (dice % 5)),
  'expired sign-in': ({ faults }) => (faults.expired = true),
  'change of user': ({ lendToColleague }) => lendToColleague(),
  'wrong clock': ({ faults, dice }) =>
    (faults.clockError = CLOCK_ERRORS[dice % CLOCK_ERRORS.length]),
};

export const FAULTS = Object.keys(FAULT_EFFECTS);

/** A phone whose app can be killed and started again, on storage that lasts. */
export async function openFaultyPhone(name, databases) {
  const storage = memoryStorage();
  const faults = { ...NO_FAULTS, clockError: 0 };
  const timing = { ...QUICK_RETRIES, attemptMs: 250 };
  const releases = [];
  const untilRecovery = () => new Promise((release) => releases.push(release));
  let life;

  async function launch() {
    const current = (life = { killed: false });
    current.ended = new Promise((resolve) => {
      current.kill = () => {
        current.killed = true;
        current.app.close();
        resolve();
      };
    });
    function step() {
      if (current.app && !current.killed && faults.stepsToLive-- === 0) current.kill();
      return current.killed && NEVER;
    }
    current.app = await openPhone({
      storage: faultyStorage(storage, faults, step),
      database: faultyLink(databases, faults, step),
      online: !faults.offline,
      now: () => Date.now() + faults.clockError,
      timing,
    });
  }

  async function running() {
    if (life.killed) await launch();
    return life;
  }

  async function recover() {
    // An expired sign-in leaves the worker's screens, and signing in opens them afresh.
    if (faults.expired) life.kill();
    Object.assign(faults, NO_FAULTS);
    releases.splice(0).forEach((release) => release());
    (await running()).app.setOnline(true);
  }

  async function lendToColleague() {
    life.kill();
    await openStoredCopies({ storage, userId: 'worker' }).dropAll();
    const lent = await openPhone({ storage, workerId: 'other', database: databases.colleague });
    await lent.synced();
    assert.deepEqual([...[SESSIONS, FEEDINGS, LEAVE].flatMap(lent.shows), ...lent.rejected()], []);
    await lent.close();
  }

  await launch();

  return {
    name,
    storage,
    running,

    suffer: (fault, dice) =>
      FAULT_EFFECTS[fault]({ faults, dice, untilRecovery, app: life.app, lendToColleague }),

    reliefs: {
      recover,
      setClockRight: () => (faults.clockError = 0),
      waitForSync: () => life.app.synced(),
    },

    async endFaults() {
      timing.attemptMs = QUICK_RETRIES.attemptMs;
      await recover();
      return life.app;
    },

    switchOff: () => life.kill(),
  };
}
