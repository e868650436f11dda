import { useRef, useState } from 'react';
import { Refusal } from '../../functions/domain/refusal.js';
import { useServices } from './useServices.js';

export function asRefusal(error, report) {
  if (error instanceof Refusal) return error;
  report('action', error);
  return new Refusal('Something went wrong. Try again.');
}

/** Runs one thing at a time, so a double tap counts once, and keeps why the last one failed. */
export function useAction() {
  const { report } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function run(work) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setRefusal(null);
    try {
      await work();
    } catch (error) {
      setRefusal(asRefusal(error, report));
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, refusal, clearRefusal: () => setRefusal(null) };
}
