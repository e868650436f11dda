import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** A store of `{ online }`. */
export function watchNetwork() {
  const network = createStore(() => ({ online: true }));
  // By default NetInfo polls an address of Google's to judge the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    if (online !== network.getState().online) network.setState({ online });
  });
  // iOS sends no network events to an app in the background.
  AppState.addEventListener('change', (state) => state === 'active' && NetInfo.refresh());
  return network;
}
