import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import type { ErrorResponse } from '@/api/generated';

export interface FakeRequest<Body = unknown> {
  body: Body;
  query: URLSearchParams;
  token: string | undefined;
}

/** Throw it from a handler to answer with an error status. */
export class FakeHttpError extends Error {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    body: Partial<ErrorResponse> = {},
    readonly headers: Record<string, string> = {},
  ) {
    super(`HTTP ${status}`);
    this.body = { code: 'error', message: 'The request failed.', field_errors: {}, ...body };
  }
}

/** An HTTP transport for tests. A route, such as "GET /plan", without a handler is unreachable. */
export class FakeServer {
  private readonly handlers = new Map<string, (request: FakeRequest) => unknown>();
  private readonly requests = new Map<string, FakeRequest[]>();

  /** Answers `route` with status 200 and the value that `handler` returns or resolves to. */
  on<Body>(route: string, handler: (body: Body, request: FakeRequest) => unknown): void {
    this.handlers.set(route, (request) => handler(request.body as Body, request));
  }

  refuse(route: string, status: number, body?: Partial<ErrorResponse>): void {
    this.on(route, () => Promise.reject(new FakeHttpError(status, body)));
  }

  disconnect(route: string): void {
    this.handlers.delete(route);
  }

  /** Returns the requests sent to `route`, including those that failed. */
  getRequests<Body>(route: string): FakeRequest<Body>[] {
    return (this.requests.get(route) ?? []) as FakeRequest<Body>[];
  }

  transport: AxiosAdapter = async (config) => {
    const url = new URL(config.url ?? '');
    const route = `${config.method?.toUpperCase()} ${url.pathname}`;
    const request = {
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: url.searchParams,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    };
    this.requests.set(route, [...this.getRequests(route), request]);

    const handler = this.handlers.get(route);
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const createResponse = (status: number, body: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    });
    try {
      return createResponse(200, await handler(request));
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      const response = { ...createResponse(error.status, error.body), headers: error.headers };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };
}
