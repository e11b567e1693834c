import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function openSocket() {
  const webSocket = { close: jest.fn(), onopen: jest.fn(), onmessage: jest.fn() };
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  return { webSocket, handlers, socket: createNetwork().openSocket('wss://example.com', handlers) };
}

it('disables the reachability check', () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s without internet reachability', (isConnected, expected) => {
  const listener = jest.fn();
  (NetInfo.addEventListener as jest.Mock).mockImplementation(onChange =>
    onChange({ isConnected, isInternetReachable: false }),
  );

  createNetwork().subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('forwards socket events to the handlers', () => {
  const { webSocket, handlers } = openSocket();

  webSocket.onopen();
  webSocket.onmessage({ data: '{"revision":2}' });

  expect(handlers.onOpen).toHaveBeenCalledTimes(1);
  expect(handlers.onMessage).toHaveBeenCalledWith('{"revision":2}');
});

it('closes a socket again if it opens after close', () => {
  const { webSocket, handlers, socket } = openSocket();

  socket.close();
  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});
