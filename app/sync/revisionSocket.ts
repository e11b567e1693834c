import { getRetryDelayMs } from './RetryLoop';
import type { SyncContext } from './SyncContext';

// The server sends a message every 20 s. Android's WebSocket does not notice a dead connection.
const SILENCE_TIMEOUT_MS = 45_000;

/** Calls `onChange` when the store may have changed, and reconnects. Returns the unsubscriber. */
export function subscribeToRevisions(context: SyncContext, onChange: () => void): () => void {
  const url = `${context.serverUrl.replace(/^http/, 'ws')}/stores/${context.storeId}/notifications`;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let closeConnection: () => void;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openConnection(): void {
    let isOpen = true;
    let lastMessage: string | null = null;

    function scheduleReconnect(): void {
      if (!isOpen) {
        return;
      }
      closeConnection();
      failureCount += 1;
      restartTimer(openConnection, getRetryDelayMs(failureCount));
      if (lastMessage !== null) {
        // A pull finds out why a working connection ended: no network, or no longer a member.
        onChange();
      }
    }

    const socket = context.device.network.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ token: context.getToken() })),
      onMessage: message => {
        if (!isOpen) {
          return;
        }
        failureCount = 0;
        restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
        if (message !== lastMessage) {
          lastMessage = message;
          onChange();
        }
      },
      onClose: scheduleReconnect,
    });
    closeConnection = () => {
      isOpen = false;
      clearTimeout(timer);
      socket.close();
    };
    restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  openConnection();
  return () => closeConnection();
}
