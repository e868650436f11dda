import { ID_PATTERN } from '../../../functions/domain/fields.js';
import { APPLIED } from '../outcomes.js';
import { editTables } from '../tables.js';
import { entrySteps } from './entrySteps.js';
import { feedingSteps } from './feedingSteps.js';
import { leaveSteps } from './leaveSteps.js';
import { trimmingSteps } from './trimmingSteps.js';

/**
 * A step is one change to the document `docId` in its type's `path`. A type has:
 * - `apply(document, step, { read, workerId })`: the writes, or a key of REJECTIONS
 * - `alone`: the rules judge each such change by itself, so a commit holds one per document
 * - `alsoReads(step)`, `writesUnread(step)`: another document that it needs, or creates
 */
export const STEP_TYPES = { ...entrySteps, ...leaveSteps, ...feedingSteps, ...trimmingSteps };

const isId = (value) => typeof value === 'string' && ID_PATTERN.test(value);

/** Whether a stored value has all that it takes to address and describe a step. */
export const isStep = ({ type, docId, fields, cow }) =>
  type in STEP_TYPES &&
  isId(docId) &&
  (type === 'entry.move' ||
    (type.startsWith('leave.') ? !!fields.startDate : isId(fields.farmId))) &&
  (!type.startsWith('cow.') || isId(cow.id));

function applyStep(step, context) {
  const { path, apply } = STEP_TYPES[step.type];
  try {
    return apply(context.read(path, step.docId), step, context);
  } catch {
    // A step that was damaged in storage must not take the others with it.
    return 'unreadable';
  }
}

/** Pure. It gives the screens their view from the copies, and replay its writes from the server's. */
export function applySteps(base, steps, workerId) {
  const { tables, read, write } = editTables(base);
  const writes = new Map();

  const outcomes = steps.map((step) => {
    const result = applyStep(step, { read, workerId });
    if (typeof result === 'string') return result;
    for (const document of result) {
      write(document);
      writes.set(`${document.path}/${document.id}`, document);
    }
    return APPLIED;
  });

  return { tables, outcomes, writes: [...writes.values()] };
}
