import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { getRequestUrl } from '../../src/services/api/transport';

export const NETWORK_FAULTS = [
  'droppedRequest',
  'lostResponse',
  'repeatedRequest',
  'repeatedResponse',
  'delayedRequest',
  'portalPage',
  'portalJson',
  'portalRefusal',
  'badGateway',
] as const;

export const REFRESH_PATH = '/auth/refresh';

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

export interface NetworkConditions {
  selectFault(path: string): NetworkFault | null;
  /** Runs after the server has answered, and before the device receives the answer. */
  beforeResponse(): Promise<void>;
}

/** One device's connection, as an axios adapter beneath the app's own transport. */
export interface FaultyNetwork {
  createAdapter(conditions: NetworkConditions): AxiosAdapter;
  /** Sends the requests that the device has already seen time out. */
  deliverDelayedRequests(): Promise<void>;
  /** The 5xx responses that the real server sent. */
  serverFailures: string[];
  /** The fault of each token refresh, or null for one that had none. */
  refreshFaults: (NetworkFault | null)[];
}

export const RELIABLE_CONDITIONS: NetworkConditions = {
  selectFault: () => null,
  beforeResponse: async () => undefined,
};

const sendOverHttp = getAdapter('http');

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  contentType: string,
  data: string,
): AxiosResponse {
  return { config, status, statusText: '', headers: { 'content-type': contentType }, data };
}

export function createFaultyNetwork(): FaultyNetwork {
  const delayedRequests: InternalAxiosRequestConfig[] = [];
  const lastResponses = new Map<string, AxiosResponse>();
  const serverFailures: string[] = [];
  const refreshFaults: (NetworkFault | null)[] = [];

  async function send(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = await sendOverHttp(config);
    if (response.status >= 500) {
      serverFailures.push(`${config.url} returned ${response.status}`);
    }
    // A cache keeps only successes. axios parses the body in the object that it is given.
    if (response.status < 300) {
      lastResponses.set(getRequestUrl(config), { ...response });
    }
    return response;
  }

  async function sendWithFault(
    config: InternalAxiosRequestConfig,
    fault: NetworkFault,
  ): Promise<AxiosResponse> {
    switch (fault) {
      case 'droppedRequest':
        throw new AxiosError(fault, AxiosError.ERR_NETWORK);
      case 'lostResponse':
        await send(config);
        throw new AxiosError(fault, AxiosError.ETIMEDOUT);
      case 'delayedRequest':
        delayedRequests.push(config);
        throw new AxiosError(fault, AxiosError.ETIMEDOUT);
      case 'repeatedRequest':
        await send(config);
        return send(config);
      case 'repeatedResponse':
        return { ...(lastResponses.get(getRequestUrl(config)) ?? (await send(config))) };
      case 'portalPage':
        return createResponse(config, 200, 'text/html', '<h1>Guest Wi-Fi</h1>');
      case 'portalJson':
        return createResponse(config, 200, 'application/json', '{"captive":true}');
      case 'portalRefusal':
        return createResponse(config, 403, 'text/html', '<h1>Accept the terms</h1>');
      case 'badGateway':
        return createResponse(config, 502, 'text/html', '<h1>Bad Gateway</h1>');
    }
  }

  return {
    serverFailures,
    refreshFaults,
    createAdapter: conditions => async config => {
      const fault = conditions.selectFault(config.url ?? '');
      if (config.url === REFRESH_PATH) {
        refreshFaults.push(fault);
      }
      const response = await (fault ? sendWithFault(config, fault) : send(config));
      await conditions.beforeResponse();
      return response;
    },
    async deliverDelayedRequests() {
      for (const config of delayedRequests.splice(0)) {
        await send(config);
      }
    },
  };
}
