import { subscribeToRevisions } from './revisionSocket';

let sockets;
let token;
let onChange;
let unsubscribe;

function openSocket(url, handlers) {
  sockets.push({ url, ...handlers, send: jest.fn(), close: jest.fn(handlers.onClose) });
  return sockets.at(-1);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  token = 'first';
  onChange = jest.fn();
  const context = {
    serverUrl: 'https://example.com',
    storeId: 'store',
    getToken: () => token,
    device: { network: { openSocket } },
  };
  unsubscribe = subscribeToRevisions(context, onChange);
});

afterEach(() => unsubscribe());

it('reconnects with the current token, which is not in the URL', () => {
  token = 'second';

  sockets[0].onClose();
  jest.advanceTimersToNextTimer();
  sockets[1].onOpen();

  expect(sockets[1].url).toBe('wss://example.com/stores/store/notifications');
  expect(sockets[1].send).toHaveBeenCalledWith('{"token":"second"}');
});

it('reports each new revision and no heartbeat', () => {
  ['{"revision":1}', '{"revision":1}', '{"revision":2}'].forEach(sockets[0].onMessage);

  expect(onChange).toHaveBeenCalledTimes(2);
});

it('doubles the reconnection delay up to 3 s', () => {
  const delaysMs = Array.from({ length: 5 }, () => {
    const closedAt = jest.now();
    sockets.at(-1).onClose();
    jest.advanceTimersToNextTimer();
    return jest.now() - closedAt;
  });

  expect(delaysMs).toEqual([500, 1000, 2000, 3000, 3000]);
});

it('requests a pull when a working connection ends', () => {
  sockets[0].onMessage('{"revision":1}');

  sockets[0].onClose();

  expect(onChange).toHaveBeenCalledTimes(2);
});

it('replaces a connection that is silent for 45 s', () => {
  sockets[0].onMessage('{"revision":1}');

  jest.advanceTimersByTime(45_500);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

it('does not reconnect after unsubscribing', () => {
  sockets[0].onClose();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
