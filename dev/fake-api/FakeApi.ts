import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Socket, SocketHandlers } from '@app/device/types';

import { FakeApiError } from './errors';
import { FakeAccounts } from './FakeAccounts';
import { FakeMember } from './FakeMember';
import { type FakeRequest, type RouteHandler, ROUTES, SUCCESS_STATUSES } from './routes';
import { requireOwner } from './storeSettings';

type FakeResponse = [status: number, body: unknown];

function matchRoute(route: string, requestLine: string): Record<string, string> | undefined {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
  return match ? { ...match.groups } : undefined;
}

/** An in-memory API with the real one's routes and status codes, on a loopback port. */
export class FakeApi {
  readonly accounts = new FakeAccounts(() => this.announceRevision());
  private readonly routes = { ...ROUTES };
  private readonly responsesByKey = new Map<string, FakeResponse>();
  private readonly sockets = new Set<SocketHandlers>();
  private revision = 0;

  private readonly server = createServer(async (request, response) => {
    const bodyText = await text(request);
    const key = request.headers['idempotency-key']?.toString();
    const result = (key && this.responsesByKey.get(key)) || this.handleRequest(request, bodyText);
    if (key && result[0] < 500 && result[0] !== 401) {
      this.responsesByKey.set(key, result);
    }
    response
      .writeHead(result[0], { 'Content-Type': 'application/json' })
      .end(JSON.stringify(result[1]));
  });

  /** Returns the server's address. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  /** Adds or replaces a route, such as `GET /audits/:id/corrections`. It may throw `FakeApiError`. */
  supplyRoute(route: string, handler: RouteHandler): void {
    this.routes[route] = handler;
  }

  /** Stands for the notifications WebSocket. */
  openSocket(handlers: SocketHandlers): Socket {
    this.sockets.add(handlers);
    return { send: () => undefined, close: () => this.sockets.delete(handlers) };
  }

  private announceRevision(): void {
    this.revision += 1;
    this.sockets.forEach(socket => socket.onMessage(JSON.stringify({ revision: this.revision })));
  }

  private handleRequest(request: IncomingMessage, bodyText: string): FakeResponse {
    const { pathname, searchParams } = new URL(request.url!, 'http://localhost');
    const requestLine = `${request.method} ${pathname}`;
    const route = Object.keys(this.routes).find(candidate => matchRoute(candidate, requestLine));
    if (!route) {
      return [404, { code: 'not_found', message: `The fake API has no route for ${requestLine}` }];
    }

    const { accounts } = this;
    const { storeId, id = '' } = matchRoute(route, requestLine)!;
    const fakeRequest: FakeRequest = {
      accounts,
      id,
      query: searchParams,
      getBody: () => JSON.parse(bodyText),
      hasSucceeded: key => (this.responsesByKey.get(key)?.[0] ?? Infinity) < 400,
      get user() {
        return accounts.authenticateToken(request.headers.authorization);
      },
      get member() {
        const store = accounts.findStore(this.user);
        if (!store || (storeId && storeId !== store.id)) {
          throw new FakeApiError(404, 'not_a_member', 'You are not a member of this store.');
        }
        return new FakeMember(store, this.user);
      },
      get owner() {
        return requireOwner(this.member);
      },
    };

    try {
      const body = this.routes[route]!(fakeRequest);
      return [SUCCESS_STATUSES[route] ?? (body === undefined ? 204 : 200), body];
    } catch (error) {
      if (error instanceof FakeApiError) {
        return [error.status, error.body];
      }
      throw error;
    }
  }
}
