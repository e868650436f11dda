import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** True just after `value` changed, when a gloved double tap would land on the button that came next. */
export function useSettling(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== value;
}
