import { useRef, useState } from 'react';
import { Refusal } from '../../functions/domain/refusal.js';
import { useServices } from './useServices.js';

// A save on the phone is over before this, and shows no flash of a spinner.
const BUSY_AFTER_MS = 200;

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
    const spinner = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    setRefusal(null);
    try {
      await work();
    } catch (error) {
      setRefusal(asRefusal(error, report));
    }
    running.current = false;
    clearTimeout(spinner);
    setBusy(false);
  }

  return { run, busy, refusal, clearRefusal: () => setRefusal(null) };
}
