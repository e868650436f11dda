import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { day, entry, feeding, session } from '../../dev/seed/builders.js';
import { cowsOf, ENTRIES, SESSIONS } from '../../functions/domain/documents.js';
import { Refusal } from '../../functions/domain/refusal.js';
import { STEP_TYPES } from '../../src/sync/steps/applySteps.js';
import { disconnectAll, workerDatabase } from '../support/clients.js';
import { eventually, openServer } from '../support/server.js';
import { openCommitLog } from './commitLog.js';
import { openFaultyPhone } from './faultyPhone.js';
import { documentsOf, headOf, judge } from './judge.js';
import { OFFICE_ACTS } from './officeActs.js';
import { openOfficeStore } from './officeStore.js';
import { WORKER_TAPS } from './workerTaps.js';

const server = openServer('demo-simulation');
const officeStore = openOfficeStore(server.firestore);

const startingDocuments = () => [
  ...[0, 1, 2].map((offset) => entry({ date: day(offset) })),
  feeding(),
  ...session({ cows: [{ cowId: '1' }, { cowId: '2' }] }),
];

const picker =
  (list, dice) =>
  (path, fits = () => true) => {
    const fitting = list(path).filter(fits);
    if (!fitting.length) throw new Refusal('Nothing to act on');
    return fitting[dice % fitting.length];
  };

const unlessRefused = (error) => (error instanceof Refusal ? null : Promise.reject(error));

async function tap(phone, name, { dice, note }) {
  const { app, ended } = await phone.running();
  const [command, expected, seen] = WORKER_TAPS[name]({
    pick: picker(app.shows, dice),
    dice,
    note,
  });
  let steps = [];
  const told = await Promise.race([app.perform((context) => (steps = command(context))), ended]);
  // Killed before the screen said anything: what reached the disk is held to the same promise.
  const isSaved = told
    ? told.length > 0
    : [...phone.storage.values.values()].includes(JSON.stringify(steps));
  if (!isSaved) return null;

  const [step] = JSON.parse(JSON.stringify(steps));
  const key = step.cow
    ? `${cowsOf(step.docId)}/${step.cow.id}`
    : `${STEP_TYPES[step.type].path}/${step.docId}`;
  return {
    by: phone.name,
    name,
    key,
    docIds: steps.map(({ docId }) => docId),
    step,
    expected,
    seen,
  };
}

async function actAsOffice(name, { dice, note }, locked) {
  const before = [...(await documentsOf(server.all))];
  const list = (path) => before.filter(([key]) => key.startsWith(path)).map(([, record]) => record);
  const [handler, input, expected] = OFFICE_ACTS[name]({ pick: picker(list, dice), dice, note });
  await server.run(handler, input, { store: officeStore });
  if (name === 'lock') {
    const held = await documentsOf(server.all);
    for (const [key, record] of held) {
      if (held.get(headOf(key))?.locked && !locked.has(key)) locked.set(key, record);
    }
  }
  return { by: 'office', name, key: `${ENTRIES}/${input.id}`, docIds: [input.id], expected };
}

async function settle(phones) {
  const apps = await Promise.all(phones.map((phone) => phone.endFaults()));
  for (const app of apps) await app.synced();
  const held = await eventually(async () => {
    const onServer = await documentsOf(server.all);
    for (const app of apps) {
      app.reachBack(day(-800));
      app.shows(SESSIONS).forEach(({ id }) => app.openSession(id));
      assert.deepEqual(await documentsOf(app.shows, true), onServer);
    }
    return onServer;
  });
  const rejected = apps.flatMap((app, index) =>
    app.rejected().map((one) => ({ ...one, by: phones[index].name })),
  );
  return { held, rejected };
}

/** Plays `events` on two phones and the office, ends all faults, and judges. Adds what happened to `counts`. */
export async function runEpisode(events, { counts = {}, withReceipt = true } = {}) {
  const documents = startingDocuments();
  await server.reset(documents);
  const ledger = documents.map(([path, { id }]) => ({ key: `${path}/${id}`, docIds: [] }));
  const facts = { ledger, unsavedNotes: [], locked: new Map() };
  const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);

  const log = openCommitLog({ withReceipt });
  const connect = (userId) => log.observe(workerDatabase(server, userId));
  const open = (name) =>
    openFaultyPhone(name, {
      signedIn: connect('worker'),
      signedOut: connect(null),
      colleague: connect('other'),
    });
  const phones = [await open('first phone'), await open('second phone')];

  try {
    for (const phone of phones) await (await phone.running()).app.synced();
    for (const [index, { kind, name, on = 0, dice = 0, waitMs = 0 }] of events.entries()) {
      const phone = phones[on];
      const given = { dice, note: `NOTE${index}` };
      if (kind === 'fault') {
        await phone.suffer(name, dice);
        count(name);
      } else if (kind === 'relief') {
        await phone.reliefs[name]();
      } else {
        const acting =
          kind === 'tap' ? tap(phone, name, given) : actAsOffice(name, given, facts.locked);
        const act = await acting.catch(unlessRefused);
        if (act) ledger.push(act);
        else facts.unsavedNotes.push(given.note);
        if (act) count(kind);
      }
      if (waitMs) await sleep(waitMs);
    }
    judge({ ...facts, ...(await settle(phones)), commits: await log.commits() }).forEach(count);
  } finally {
    phones.forEach((phone) => phone.switchOff());
    await disconnectAll();
  }
}
