import { useNavigation } from '@react-navigation/native';
import { FARMS, FEEDINGS, SESSIONS } from '../../../functions/domain/documents.js';
import { isTiming } from '../../../functions/domain/feeding.js';
import { isFinished, isSession } from '../../../functions/domain/records.js';
import { timerRunningMessage } from '../../sync/commands/feedingCommands.js';
import { startSession } from '../../sync/commands/trimmingCommands.js';
import { recordOf, recordsOf } from '../../sync/tables.js';
import { usePrompts } from '../usePrompts.js';
import { useWorkerState, useWorkerStore } from './useWorkerStore.js';

const RECORDED_TASKS = ['hoof_trimming', 'feeding', 'contract_feeding'];

/** The screen for a session or feeding record, as arguments for `navigate`. */
export function routeTo(record) {
  if (isSession(record)) return ['Trimming', { sessionId: record.id }];
  return [isTiming(record) ? 'FeedingTimer' : 'FeedingRecord', { recordId: record.id }];
}

/** The way from an entry to its work, or null where there is none to start or see. */
export function useEntryWork(entry) {
  const navigation = useNavigation();
  const store = useWorkerStore();
  const { toast } = usePrompts();

  const findWork = ({ tables }) =>
    [...recordsOf(tables, SESSIONS), ...recordsOf(tables, FEEDINGS)].find(
      (record) => record.scheduleEntryId === entry.id,
    );
  const work = useWorkerState(findWork);

  async function startTrimming() {
    await store.perform(startSession(entry));
    navigation.navigate(...routeTo(findWork(store.state.getState())));
  }

  function openTimer() {
    const { tables } = store.state.getState();
    const timing = recordsOf(tables, FEEDINGS).find(isTiming);
    if (timing) toast(timerRunningMessage(recordOf(tables, FARMS, timing.farmId)));
    navigation.navigate('FeedingTimer', timing ? { recordId: timing.id } : { entry });
  }

  if (work) {
    const finished = isFinished(work);
    const open = () => navigation.navigate(...routeTo(work));
    return { label: finished ? 'View record' : 'Continue work', finished, open };
  }
  if (!RECORDED_TASKS.includes(entry.taskType) || ['cancelled', 'done'].includes(entry.status))
    return null;
  return {
    label: 'Start work',
    open: entry.taskType === 'hoof_trimming' ? startTrimming : openTimer,
  };
}
