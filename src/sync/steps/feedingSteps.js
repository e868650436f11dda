import { FEEDINGS, nextStamp } from '../../../functions/domain/documents.js';
import { isTiming } from '../../../functions/domain/feeding.js';
import { put } from '../tables.js';

// A stopped record beats a running one whatever the clocks say; otherwise the later change wins.
const replaces = (step, record) =>
  isTiming(record) === isTiming(step.fields) ? step.at > record.updatedAt : isTiming(record);

function save(record, step, { workerId }) {
  if (record && step.creates) return [];
  if (!record && !step.creates && !step.afterGap) return 'record-gone';
  if (record?.locked) return 'locked';
  if (record && !replaces(step, record)) return 'newer';
  const updatedAt = nextStamp(record, step.at);
  return [put(FEEDINGS, { ...step.fields, id: step.docId, workerId, updatedAt })];
}

export const feedingSteps = { 'feeding.save': { path: FEEDINGS, apply: save } };
