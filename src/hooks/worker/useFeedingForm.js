import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { isLongDay, isTiming, settleRecord } from '../../../functions/domain/feeding.js';
import {
  editedSpan,
  feedingFormSchema,
  feedingFormValues,
} from '../../../functions/domain/feedingForm.js';
import { settleFeeding } from '../../sync/commands/feedingCommands.js';
import { counted } from '../../utils/describe.js';
import { formatHours } from '../../utils/formatTime.js';
import { useDiscardGuard } from '../useDiscardGuard.js';
import { useForm } from '../useForm.js';
import { usePrompts } from '../usePrompts.js';
import { useDraft } from './useDraft.js';
import { summaryDraftName } from './useFeedingTimer.js';
import { useWorkerStore } from './useWorkerStore.js';

/** The summary after Stop, and the later correction of a stopped record. */
export function useFeedingForm(record) {
  const navigation = useNavigation();
  const store = useWorkerStore();
  const { confirm, toast } = usePrompts();
  const draft = useDraft(summaryDraftName(record.id));
  const [summary] = useState(isTiming(record) ? draft.found : null);
  const [shown] = useState({ ...record, ...summary?.mark });

  const form = useForm({
    initialValues: summary?.values ?? feedingFormValues(shown),
    schema: feedingFormSchema,
    context: () => ({ record: shown, now: Date.now() }),
    onSubmit: save,
  });
  const leave = useDiscardGuard(!isEqual(form.values, feedingFormValues(shown)));

  useEffect(() => {
    if (summary) draft.keep({ ...summary, values: form.values });
  }, [draft, summary, form.values]);

  // Going back undoes Stop. Being signed out or killed does not, and fires no such event.
  useEffect(() => {
    let leaving = false;
    const stopListening = navigation.addListener('beforeRemove', () => (leaving = true));
    return () => {
      stopListening();
      if (leaving) draft.keep(null);
    };
  }, [navigation, draft]);

  const span = editedSpan(shown, form.values);
  const isSpan = span.startAt !== null && span.endAt > span.startAt;
  const preview = isSpan ? settleRecord(record, span) : null;

  async function save({ mixedSilagePit, note }) {
    const minutes = preview.workedMinutes;
    const question = {
      title: 'Over 14 hours',
      message: `This record comes to ${formatHours(minutes)}. Is that right?`,
      yes: 'Yes, save it',
      no: 'Check the times',
    };
    if (isLongDay(minutes) && !(await confirm(question))) return;
    await store.perform(settleFeeding(record.id, { ...span, mixedSilagePit, note }));
    toast(`Saved: ${counted(minutes, 'minute')}`);
    leave(summary ? navigation.popToTop : navigation.goBack);
  }

  return { form, preview, isSummary: !!summary, clockWentBack: shown.clockWentBack };
}
