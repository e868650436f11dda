import { createStore } from 'zustand/vanilla';

// A browser that is really offline cannot reload the app, as a phone can. This switch can.
const KEY = 'dev.airplaneMode';

export const airplaneMode = createStore(() => ({ on: false }));

export function withAirplaneMode(realNetwork) {
  airplaneMode.setState({ on: localStorage.getItem(KEY) === 'true' });
  airplaneMode.subscribe(({ on }) => localStorage.setItem(KEY, on));

  const current = () => ({ online: realNetwork.getState().online && !airplaneMode.getState().on });
  const network = createStore(current);
  for (const source of [realNetwork, airplaneMode])
    source.subscribe(() => network.setState(current()));
  return network;
}
