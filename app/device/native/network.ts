import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createNetwork(): Network {
  // The default reachability check polls a Google host. `configure` discards existing listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown; API requests then decide whether the app is offline.
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),

    openSocket(url, handlers) {
      const socket = new WebSocket(url);
      let isCloseRequested = false;
      // Android ignores `close` during the handshake and opens the connection regardless.
      socket.onopen = () => (isCloseRequested ? socket.close() : handlers.onOpen());
      socket.onmessage = event => handlers.onMessage(event.data);
      // React Native also dispatches `close` after a connection failure.
      socket.onclose = () => handlers.onClose();
      return {
        send: data => socket.send(data),
        close() {
          isCloseRequested = true;
          socket.close();
        },
      };
    },
  };
}
