import type { ErrorResponse, paths } from '@dorobar/shared/api';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createNetworkError } from './network';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonOf<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

/** The success body that the OpenAPI file declares for an operation. */
type ResponseBody<Path extends keyof paths, Verb extends Method> = paths[Path][Verb] extends {
  responses: infer Responses;
}
  ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

export interface FakeRequest {
  /** Path and query parameters. */
  params: Record<string, unknown>;
  /** Parsed JSON, or the FormData of an upload. */
  body: unknown;
  headers: InternalAxiosRequestConfig['headers'];
}

/** An error response. Status 0 is a request that gets no response. */
export class FakeFailure {
  constructor(
    readonly status: number,
    readonly body: Partial<ErrorResponse> = {},
    readonly headers: Record<string, string> = {},
  ) {}
}

type Reply<Body> = Body | FakeFailure;
type Responder<Body> = Reply<Body> | ((request: FakeRequest) => Reply<Body> | Promise<Reply<Body>>);

export type FakeApi = ReturnType<typeof createFakeApi>;

/** An in-memory API. It applies none of the server's rules: a test sets the responses that it needs. */
export function createFakeApi() {
  const routes: { method: Method; path: string; responder: Responder<unknown> }[] = [];
  const receivedConfigs: InternalAxiosRequestConfig[] = [];

  async function getReply(config: InternalAxiosRequestConfig): Promise<unknown> {
    for (const { method, path, responder } of routes) {
      const request = matchRequest(config, method, path);
      if (request) {
        return typeof responder === 'function' ? responder(request) : responder;
      }
    }
    return new FakeFailure(404, {
      code: 'not_found',
      message: `No response for ${config.method} ${config.url}`,
    });
  }

  const adapter: AxiosAdapter = async config => {
    receivedConfigs.push(config);
    const reply = await getReply(config);
    const response = { status: 200, statusText: '', headers: {}, config };
    if (!(reply instanceof FakeFailure)) {
      return { ...response, data: JSON.stringify(reply) ?? '' };
    }
    throw reply.status === 0
      ? createNetworkError(config)
      : new AxiosError('Request failed', undefined, config, null, {
          ...response,
          status: reply.status,
          headers: reply.headers,
          data: reply.body,
        });
  };

  return {
    adapter,
    /** Sets the response of an operation, replacing any earlier one. */
    respond<Path extends keyof paths, Verb extends Method>(
      method: Verb,
      path: Path,
      responder: Responder<ResponseBody<Path, Verb>>,
    ) {
      routes.unshift({ method, path, responder });
    },
    listRequests: (method: Method, path: keyof paths) =>
      receivedConfigs.flatMap(config => matchRequest(config, method, path) ?? []),
  };
}

function matchRequest(
  config: InternalAxiosRequestConfig,
  method: Method,
  path: string,
): FakeRequest | undefined {
  const match = new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(config.url ?? '');
  if (config.method !== method || !match) {
    return undefined;
  }
  return {
    params: { ...config.params, ...match.groups },
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
  };
}
