import { APPLIED, REJECTIONS } from './outcomes.js';
import { isStep } from './steps/applySteps.js';

const isAction = (steps) => steps.length > 0 && steps.every(isStep);
const isRejection = ({ step, outcome }) => isStep(step) && outcome in REJECTIONS;

const padded = (number, width) => String(number).padStart(width, '0');

// A step's id is its action's name and its place in it, so ids sort in the order of the taps.
const identified = (name, steps, marks) =>
  steps.map((step, index) => ({ ...step, ...marks, id: `${name}_${padded(index, 4)}` }));

export const actionNameOf = (stepId) => stepId.split('_')[0];

/**
 * What the worker did and the server has not confirmed. An action is the steps of one tap, under
 * one key, so it is stored whole or not at all. It stays until each of its steps has an outcome.
 */
export async function openOutbox({ actionShelf, rejectedShelf, newId }) {
  const actions = new Map();
  const outcomes = new Map();
  let rejected = [];
  let sequence = 0;

  const [storedActions, storedRejections] = await Promise.all([
    actionShelf.readAll(isAction),
    rejectedShelf.readAll(isRejection),
  ]);
  const unreadable = (name, text) => ({ id: name, outcome: 'unreadable', text });

  // What was lost may have begun a session or timer, so the steps behind it may begin one too.
  let marks = {};
  for (const { name, text, value } of storedActions) {
    if (value) {
      actions.set(name, identified(name, value, marks));
    } else {
      rejected.push(unreadable(name, text));
      marks = { afterGap: true };
    }
  }
  for (const { name, text, value } of storedRejections) {
    rejected.push(value ? { ...value, id: name } : unreadable(name, text));
  }
  for (const { name } of [...storedActions, ...storedRejections]) {
    sequence = Math.max(sequence, parseInt(name, 10) || 0);
  }

  return {
    actions: () => [...actions.values()],
    rejected: () => rejected,
    waitingSteps: () => [...actions.values()].flat().filter((step) => !outcomes.has(step.id)),

    /** Asks the disk, where another browser tab may have cleared an action. */
    storedNames: async () => new Set(await actionShelf.names()),

    async add(steps) {
      sequence += 1;
      const name = `${padded(sequence, 9)}-${newId()}`;
      await actionShelf.write([[name, steps]]);
      actions.set(name, identified(name, steps));
    },

    recordOutcomes(steps, results) {
      steps.forEach((step, index) => outcomes.set(step.id, results[index]));
    },

    /** Removes the actions that are through, first storing what the server turned down. */
    async clearFinished() {
      const finished = [...actions].filter(([, steps]) =>
        steps.every(({ id }) => outcomes.has(id)),
      );
      const steps = finished.flatMap(([, ofAction]) => ofAction);
      const turnedDown = steps
        .map(({ id, ...step }) => ({ id, step, outcome: outcomes.get(id) }))
        .filter(({ id, outcome }) => outcome !== APPLIED && !rejected.some((one) => one.id === id));

      await rejectedShelf.write(turnedDown.map(({ id, ...rejection }) => [id, rejection]));
      if (turnedDown.length) rejected = [...rejected, ...turnedDown];

      await actionShelf.remove(finished.map(([name]) => name));
      finished.forEach(([name]) => actions.delete(name));
      steps.forEach(({ id }) => outcomes.delete(id));
    },

    async dismiss(ids) {
      // An unreadable action is left where it was found until now.
      await Promise.all([rejectedShelf.remove(ids), actionShelf.remove(ids)]);
      rejected = rejected.filter(({ id }) => !ids.includes(id));
    },
  };
}
