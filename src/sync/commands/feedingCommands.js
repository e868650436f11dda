import { FARMS, FEEDINGS, nextStamp } from '../../../functions/domain/documents.js';
import {
  isTiming,
  pauseTimer,
  resumeTimer,
  settleRecord,
  startTimer,
} from '../../../functions/domain/feeding.js';
import { Refusal } from '../../../functions/domain/refusal.js';
import { REJECTIONS } from '../outcomes.js';
import { recordOf, recordsOf } from '../tables.js';
import { moveEntry } from './scheduleCommands.js';

export const timerRunningMessage = (farm) =>
  `Your timer at ${farm?.name ?? 'another farm'} is still on. Stop it first.`;

export const startFeeding =
  (entry, mixedSilagePit) =>
  ({ tables, now, newId }) => {
    const timing = recordsOf(tables, FEEDINGS).find(isTiming);
    if (timing?.scheduleEntryId === entry.id) return [];
    if (timing) throw new Refusal(timerRunningMessage(recordOf(tables, FARMS, timing.farmId)));

    const job = {
      farmId: entry.farmId,
      scheduleEntryId: entry.id,
      isContractFeeding: entry.taskType === 'contract_feeding',
      mixedSilagePit,
    };
    const fields = startTimer(job, now);
    return [
      { type: 'feeding.save', docId: newId(), creates: true, at: now, fields },
      ...moveEntry(entry.id, 'in_progress'),
    ];
  };

const changeFeeding =
  (recordId, change) =>
  ({ tables, now }) => {
    const record = recordOf(tables, FEEDINGS, recordId);
    if (!record) throw new Refusal(REJECTIONS['record-gone']);
    const fields = change(record, now);
    if (fields === record) return [];
    const stops = isTiming(record) && !isTiming(fields);
    return [
      { type: 'feeding.save', docId: recordId, at: nextStamp(record, now), fields },
      ...(stops ? moveEntry(record.scheduleEntryId, 'done') : []),
    ];
  };

export const pauseFeeding = (recordId) => changeFeeding(recordId, pauseTimer);
export const resumeFeeding = (recordId) => changeFeeding(recordId, resumeTimer);

export const answerPit = (recordId, mixedSilagePit) =>
  changeFeeding(recordId, (record) =>
    record.mixedSilagePit === mixedSilagePit ? record : { ...record, mixedSilagePit },
  );

/** Saves the summary after Stop, or a later correction. */
export const settleFeeding = (recordId, changes) =>
  changeFeeding(recordId, (record) => settleRecord(record, changes));
