import { useMemo } from 'react';
import { useServices } from '../useServices.js';
import { useWorkerStore } from './useWorkerStore.js';

/** `found` is the draft as it was when the screen opened. `keep` replaces it, or with null clears it. */
export function useDraft(name) {
  const { drafts } = useWorkerStore();
  const { report } = useServices();
  return useMemo(
    () => ({
      found: drafts.get(name),
      // The form itself still holds the text, and saving it will say if storage is full.
      keep: (draft) =>
        (draft ? drafts.set(name, draft) : drafts.clear(name)).catch((error) =>
          report('draft', error),
        ),
    }),
    [drafts, name, report],
  );
}
