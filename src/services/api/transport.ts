import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config/server';
import type { Schemas } from '../../types/api';
import { RefusalError, TransportError } from '../../utils/errors';

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
  // FastAPI reads a list as a repeated parameter, without brackets.
  paramsSerializer: { indexes: null },
});

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function getContentType(response: AxiosResponse): string {
  return String(response.headers['content-type'] ?? '');
}

/** A binary request receives our JSON error body as bytes. */
function readBody(response: AxiosResponse<unknown>): unknown {
  const isBinaryJson =
    response.config.responseType === 'arraybuffer' && getContentType(response).includes('json');
  return isBinaryJson
    ? JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer))
    : response.data;
}

/** A captive portal or a proxy answers with a page, under any status. */
function isExpectedSuccess(response: AxiosResponse<unknown>): boolean {
  if (
    response.status < 200 ||
    response.status >= 300 ||
    getContentType(response).includes('html')
  ) {
    return false;
  }
  return response.status === 204 || (typeof response.data === 'object' && response.data !== null);
}

async function receiveResponse(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  try {
    return await httpClient.request(config);
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const code = error.code === 'ETIMEDOUT' ? 'request_timeout' : 'network_unavailable';
    throw new TransportError(code, `${config.url} got no response: ${error.message}`);
  }
}

/** Classifies a response that is not the expected success. */
export function createResponseError(
  url: string | undefined,
  status: number,
  contentType: string,
  body: unknown,
): RefusalError | TransportError {
  if (status >= 500) {
    return new TransportError('server_failure', `${url} returned ${status}`, status);
  }
  if (status >= 400 && isErrorResponse(body)) {
    return new RefusalError(status, body.code, body.message);
  }
  const message = `${url} returned ${status} with content type "${contentType}"`;
  return new TransportError('unexpected_response', message, status);
}

/** Returns the absolute URL of a request, with its parameters. */
export function getRequestUrl(config: AxiosRequestConfig): string {
  return httpClient.getUri(config);
}

/** Resolves to the response body. Rejects with a `RefusalError` or a `TransportError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const response = await receiveResponse(config);
  if (isExpectedSuccess(response)) {
    return response.data as Body;
  }
  const body = response.status < 500 ? readBody(response) : null;
  throw createResponseError(config.url, response.status, getContentType(response), body);
}
