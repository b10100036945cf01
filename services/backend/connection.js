import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo keeps probing a Google address. Whether the backend answers is all that matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` whenever the backend is worth trying again: in the foreground again, or on another network. */
export function onBackOnline(listener) {
  let known;
  const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    // The first report only describes the network that the app started on.
    const network = `${type} ${isConnected}`;
    const changed = known !== undefined && network !== known;
    known = network;
    if (changed) listener();
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopWatchingNetwork();
    foreground.remove();
  };
}
