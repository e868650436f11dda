import { useNavigation } from '@react-navigation/native';
import { Refusal } from '../../../functions/domain/refusal.js';
import { discardSession, finishSession } from '../../sync/commands/trimmingCommands.js';
import { counted } from '../../utils/describe.js';
import { usePrompts } from '../usePrompts.js';
import { useWorkerStore } from './useWorkerStore.js';

const DISCARD_QUESTION = {
  title: 'No cows recorded',
  message:
    'A session cannot be finished without cows. Discard it to put the entry back to planned.',
  yes: 'Discard session',
  danger: true,
};

/** What "Finish" does: closes the session, or offers to discard an empty one. */
export function useFinishSession(session, cowForm) {
  const navigation = useNavigation();
  const store = useWorkerStore();
  const { confirm, toast } = usePrompts();

  async function finish() {
    if (cowForm.values.cowId.trim()) {
      throw new Refusal('Save this cow or clear its ID before you finish', { field: 'cowId' });
    }
    const count = counted(session.cowCount, 'cow');
    const [question, command, result] = session.cowCount
      ? [
          { title: `Finish with ${count}?`, yes: 'Finish session' },
          finishSession,
          `Session finished: ${count}`,
        ]
      : [DISCARD_QUESTION, discardSession, 'Session discarded'];
    if (!(await confirm({ ...question, no: 'Keep trimming' }))) return;
    await store.perform(command(session));
    toast(result);
    navigation.popToTop();
  }

  return () => cowForm.run(finish);
}
