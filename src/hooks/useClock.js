import { useSyncExternalStore } from 'react';
import { dateOf } from '../../functions/domain/calendar.js';

function everySecond(onTick) {
  let timer;
  const tick = () => {
    timer = setTimeout(tick, 1000 - (Date.now() % 1000));
    onTick();
  };
  tick();
  return () => clearTimeout(timer);
}

/** Redraws its component each second, so keep that component small. */
export const useNow = () =>
  useSyncExternalStore(everySecond, () => Math.floor(Date.now() / 1000) * 1000);

export const useToday = () => useSyncExternalStore(everySecond, () => dateOf(Date.now()));
