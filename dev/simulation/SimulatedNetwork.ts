import { type AxiosAdapter, AxiosError } from 'axios';
import { NIL as NIL_UUID } from 'uuid';

import type { Network, SocketHandlers } from '@app/device/types';

import type { NetworkFault } from './scenario';
import { type HttpRequest, type HttpResponse, IDEMPOTENCY_HEADER, ServerLog } from './ServerLog';

export interface NetworkOptions {
  serverUrl: string;
  /** Replaces the `limit` of every pull. */
  pageSize: number;
  stripsIdempotencyKey: boolean;
}

interface Exchange {
  /** The server address of the phone that sent the request. */
  origin: string;
  request: HttpRequest;
  /** Set while a slow response is in transit. */
  response?: HttpResponse;
  /** Null is a timeout. */
  settle(response: HttpResponse | null): void;
}

/**
 * Holds every request of the phones until a step transmits it. The server therefore handles one
 * request at a time, in an order that depends on the scenario alone.
 */
export class SimulatedNetwork {
  readonly serverLog = new ServerLog();
  readonly delayedRequests: HttpRequest[] = [];
  private exchanges: Exchange[] = [];
  private readonly sockets = new Set<SocketHandlers>();
  private revision = 0;

  constructor(private readonly options: NetworkOptions) {}

  readonly adapter: AxiosAdapter = async config => {
    const { origin, pathname, search } = new URL(config.url!);
    const request = {
      method: config.method!.toUpperCase(),
      path: pathname + search.replace(/limit=\d+/, `limit=${this.options.pageSize}`),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
    };
    const result = await new Promise<HttpResponse | null>(settle =>
      this.exchanges.push({ origin, request, settle }),
    );
    if (!result) {
      throw new AxiosError('Simulated timeout', AxiosError.ETIMEDOUT, config);
    }
    const response = {
      status: result.status,
      statusText: '',
      data: result.body,
      headers: {},
      config,
    };
    if (result.status >= 400) {
      throw new AxiosError(`Status ${result.status}`, undefined, config, undefined, response);
    }
    return response;
  };

  readonly openSocket: Network['openSocket'] = (_url, handlers) => {
    this.sockets.add(handlers);
    return { send: () => undefined, close: () => this.sockets.delete(handlers) };
  };

  findExchange(origin: string): Exchange | undefined {
    return this.exchanges.find(exchange => exchange.origin === origin);
  }

  /** Prefers a phone that is pushing, so that the others pull its changes with one request. */
  findBusyOrigin(): string | undefined {
    const push = this.exchanges.find(({ request }) => request.method !== 'GET');
    return (push ?? this.exchanges[0])?.origin;
  }

  /** The requests of a killed process get no response, and may still reach the server. */
  orphanRequests(origin: string): void {
    const orphans = this.exchanges.filter(exchange => exchange.origin === origin);
    this.exchanges = this.exchanges.filter(exchange => exchange.origin !== origin);
    this.delayedRequests.push(...orphans.map(({ request }) => request));
  }

  /** Transmits the oldest request from `origin`, if there is one. */
  async transmitRequest(origin: string, fault: NetworkFault): Promise<void> {
    const exchange = this.findExchange(origin);
    if (exchange && fault === 'slowResponse') {
      exchange.response ??= await this.sendToServer(exchange.request);
    } else if (exchange) {
      this.exchanges = this.exchanges.filter(other => other !== exchange);
      exchange.settle(await this.applyFault(exchange, fault));
    }
  }

  async deliverDelayedRequest(): Promise<void> {
    const request = this.delayedRequests.shift();
    if (request && request.method !== 'GET') {
      await this.sendToServer(request);
    }
  }

  private async applyFault(
    { request, response }: Exchange,
    fault: NetworkFault,
  ): Promise<HttpResponse | null> {
    const getResponse = async () => response ?? this.sendToServer(request);
    switch (fault) {
      case 'none':
      case 'slowResponse':
        return getResponse();
      case 'lostRequest':
        return null;
      case 'delayedRequest':
        this.delayedRequests.push(request);
        return null;
      case 'lostResponse':
        await getResponse();
        return null;
      case 'duplicate':
        await getResponse();
        return this.sendToServer(request);
      case 'delayedDuplicate':
        this.delayedRequests.push(request);
        return getResponse();
      case 'unavailable':
        return { status: 503, body: '' };
      case 'internalError':
        return { status: 500, body: '' };
      case 'internalErrorAfterCommit':
        await getResponse();
        return { status: 500, body: '' };
      case 'invalidToken':
        return this.sendToServer({
          ...request,
          headers: { ...request.headers, Authorization: 'Bearer invalid' },
        });
      case 'staleCursor':
        return this.sendToServer({
          ...request,
          path: request.path.replace(/cursor=[^.]+/, `cursor=${NIL_UUID}`),
        });
      case 'proxyErrorPage':
        return { status: 404, body: '<h1>Not Found</h1>' };
      case 'captivePortal':
        return { status: 200, body: '<h1>Sign in to Wi-Fi</h1>' };
    }
  }

  private async sendToServer(request: HttpRequest): Promise<HttpResponse> {
    const { method, path, body } = request;
    const headers = { ...request.headers };
    if (this.options.stripsIdempotencyKey) {
      delete headers[IDEMPOTENCY_HEADER];
    }
    const result = await fetch(this.options.serverUrl + path, { method, headers, body });
    const response = { status: result.status, body: await result.text() };
    if (response.status >= 500) {
      throw new Error(`${method} ${path} returned status ${response.status}`);
    }
    if (result.ok) {
      this.serverLog.recordSuccess(request, response);
    }
    if (result.ok && method !== 'GET') {
      this.revision += 1;
      this.sockets.forEach(socket => socket.onMessage(JSON.stringify({ revision: this.revision })));
    }
    return response;
  }
}
