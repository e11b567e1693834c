import type { Network } from '@app/device/types';

import { previewControls } from '../controls';

export const network: Network = {
  subscribeToConnectivity(listener) {
    const reportState = () => listener(navigator.onLine && !previewControls.isEnabled('isOffline'));
    const unsubscribeFromControls = previewControls.subscribe(reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribeFromControls();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
  openSocket(url, { onOpen, onMessage, onClose }) {
    return Object.assign(new WebSocket(url), {
      onopen: onOpen,
      onmessage: (event: MessageEvent<string>) => onMessage(event.data),
      onclose: onClose,
    });
  },
};
