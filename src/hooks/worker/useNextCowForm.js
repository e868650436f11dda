import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { rowIdFrom, SOUND_COW } from '../../../functions/domain/trimming.js';
import { addCow } from '../../sync/commands/trimmingCommands.js';
import { useServices } from '../useServices.js';
import { useCowForm } from './useCowForm.js';
import { useDraft } from './useDraft.js';
import { useWorkerStore } from './useWorkerStore.js';

const DOUBLE_TAP_MS = 1500;

/** The form behind "Save & next". Half filled, it survives a restart. */
export function useNextCowForm(session, onReady) {
  const store = useWorkerStore();
  const { newId } = useServices();
  const draft = useDraft(`cow-${session.id}`);
  const newRowId = () => rowIdFrom(newId());
  const [rowId, setRowId] = useState(newRowId);
  const savedAt = useRef(-Infinity);

  // A draft whose row exists was saved just before the app was killed.
  const isUnsaved = draft.found && !session.rowIds.includes(draft.found.rowId);
  const form = useCowForm(isUnsaved ? { ...SOUND_COW, ...draft.found.values } : SOUND_COW, save);
  const isBlank = isEqual(form.values, SOUND_COW);

  useEffect(() => {
    draft.keep(isBlank ? null : { rowId, values: form.values });
  }, [draft, isBlank, rowId, form.values]);

  async function save(cow) {
    await store.perform(addCow(session, { ...cow, id: rowId }));
    savedAt.current = performance.now();
    form.reset(SOUND_COW);
    setRowId(newRowId());
    onReady();
  }

  function submit(typed) {
    const isSecondTap =
      isBlank && !typed?.cowId && performance.now() - savedAt.current < DOUBLE_TAP_MS;
    if (isSecondTap) onReady();
    else form.submit(typed);
  }

  return { ...form, submit, isBlank };
}
