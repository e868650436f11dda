import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ENTRIES, FARMS, FEEDINGS } from '../../../functions/domain/documents.js';
import { isTiming, markStop } from '../../../functions/domain/feeding.js';
import { feedingFormValues } from '../../../functions/domain/feedingForm.js';
import {
  answerPit,
  pauseFeeding,
  resumeFeeding,
  startFeeding,
} from '../../sync/commands/feedingCommands.js';
import { recordsOf } from '../../sync/tables.js';
import { useAction } from '../useAction.js';
import { useRecord, useRecords, useWorkerStore } from './useWorkerStore.js';

export const summaryDraftName = (recordId) => `summary-${recordId}`;

/** The record whose summary was open when the app last closed. */
export const findUnsavedSummary = ({ state, drafts }) =>
  recordsOf(state.getState().tables, FEEDINGS).find(
    (record) => isTiming(record) && drafts.get(summaryDraftName(record.id)),
  );

/** The timer of a record, or of an entry that may not have one yet. */
export function useFeedingTimer({ recordId, entry: opened }) {
  const navigation = useNavigation();
  const store = useWorkerStore();
  const { run, refusal } = useAction();
  const [earlyAnswer, setEarlyAnswer] = useState(null);

  const entry = useRecord(ENTRIES, opened?.id) ?? opened;
  const record = useRecords(FEEDINGS).find((one) =>
    recordId ? one.id === recordId : one.scheduleEntryId === entry.id,
  );
  const farm = useRecord(FARMS, (record ?? entry)?.farmId);
  const perform = (command) => run(() => store.perform(command));

  async function stop() {
    const mark = markStop(record, Date.now());
    const values = feedingFormValues({ ...record, ...mark });
    await store.drafts.set(summaryDraftName(record.id), { mark, values });
    navigation.navigate('FeedingRecord', { recordId: record.id });
  }

  return {
    record,
    entry,
    farm,
    refusal,
    isContractFeeding: record?.isContractFeeding ?? entry?.taskType === 'contract_feeding',
    pitAnswer: record ? record.mixedSilagePit : earlyAnswer,
    answerPit: (answer) =>
      record ? perform(answerPit(record.id, answer)) : setEarlyAnswer(answer),
    start: () => perform(startFeeding(entry, earlyAnswer)),
    pause: () => perform(pauseFeeding(record.id)),
    resume: () => perform(resumeFeeding(record.id)),
    stop: () => run(stop),
  };
}
