import { SERVER_TIME_HEADER } from '@tamarindo/core';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { AppError, parseErrorBody } from './app-error';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  getTimeZone(): string;
  onSessionExpired(): void;
  /** Called for each response of our server, with its clock in epoch milliseconds. */
  onServerTime(serverTimeMs: number): void;
}

interface ResponseSummary {
  status: number;
  serverTime: unknown;
  body: unknown;
}

/** One request's address and headers, for transports other than axios. */
interface PreparedRequest {
  url: string;
  headers: Record<string, string>;
  /** Throws an `AppError` for an error response, or when the account has changed meanwhile. */
  checkResponse(response: ResponseSummary): void;
}

export interface ApiClient {
  prepareRequest(path: string): PreparedRequest;
  sendRequest<Body>(
    path: string,
    schema: z.ZodType<Body>,
    config?: AxiosRequestConfig,
  ): Promise<Body>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  function prepareRequest(path: string): PreparedRequest {
    const token = options.getToken();
    return {
      url: options.baseUrl.replace(/\/$/, '') + path,
      headers: token
        ? { Authorization: `Bearer ${token}`, 'X-Timezone': options.getTimeZone() }
        : {},
      checkResponse({ status, serverTime, body }) {
        if (serverTime) options.onServerTime(Number(serverTime));
        // A late response must not reach the stores of whoever has signed in since.
        if (options.getToken() !== token) throw new AppError('unauthorized');
        if (status < 400) return;

        const error = parseErrorBody(body);
        if (error.code === 'unauthorized' && token) options.onSessionExpired();
        throw error;
      },
    };
  }

  return {
    prepareRequest,
    async sendRequest(path, schema, config) {
      const { url, headers, checkResponse } = prepareRequest(path);
      const response = await axios
        .request({ url, headers, timeout: REQUEST_TIMEOUT_MS, validateStatus: null, ...config })
        .catch((cause) => {
          throw new AppError('network', { cause });
        });
      const body = response.status === 204 ? null : response.data;
      checkResponse({
        status: response.status,
        serverTime: response.headers[SERVER_TIME_HEADER],
        body,
      });

      const result = schema.safeParse(body);
      if (!result.success) throw new AppError('service_unavailable', { cause: result.error });
      return result.data;
    },
  };
}

let appApiClient: ApiClient | undefined;

export function configureApi(options: ApiClientOptions): void {
  appApiClient = createApiClient(options);
}

export function getApi(): ApiClient {
  if (!appApiClient) throw new Error('getApi() was called before launch()');
  return appApiClient;
}
