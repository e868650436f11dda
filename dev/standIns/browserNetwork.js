import { createStore } from 'zustand/vanilla';
import { watchNetwork } from '../../src/services/network.js';
import { PORTS } from '../project.js';

// A browser that is really offline cannot reload the app, as a phone can. This switch can.
const KEY = 'dev.airplaneMode';
const PROBE_EVERY_MS = 250;

export const airplaneMode = createStore(() => ({ on: false }));

/** On a machine without a network a browser calls itself offline, though the emulators answer. */
function watchEmulators(host, browser) {
  const emulators = createStore(() => ({ answer: false }));
  setInterval(async () => {
    const probe = () =>
      fetch(`http://${host}:${PORTS.auth}`, { mode: 'no-cors' }).catch(() => null);
    emulators.setState({ answer: !browser.getState().online && !!(await probe()) });
  }, PROBE_EVERY_MS);
  return emulators;
}

export function browserNetwork(host) {
  airplaneMode.setState({ on: localStorage.getItem(KEY) === 'true' });
  airplaneMode.subscribe(({ on }) => localStorage.setItem(KEY, on));
  const browser = watchNetwork();
  const emulators = watchEmulators(host, browser);

  const isOnline = () =>
    (browser.getState().online || emulators.getState().answer) && !airplaneMode.getState().on;
  const network = createStore(() => ({ online: isOnline() }));
  for (const source of [browser, emulators, airplaneMode]) {
    source.subscribe(() => {
      if (isOnline() !== network.getState().online) network.setState({ online: isOnline() });
    });
  }
  return network;
}
