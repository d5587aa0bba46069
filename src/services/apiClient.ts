import axios, { type AxiosError, type AxiosResponse } from 'axios';

import type { ErrorResponse } from '../types/api';
import type { RemoteSource } from '../types/device';
import { ApiError } from '../utils/apiError';
import { createEmitter } from '../utils/emitter';

export const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Emits after each request whether the API was reachable. */
export const reachabilityEvents = createEmitter<boolean>();
/** Emits when the server rejects the current token. */
export const tokenRejectionEvents = createEmitter();

export function setApiUrl(url: string): void {
  apiClient.defaults.baseURL = url;
}

export function setApiToken(token: string | null): void {
  apiClient.defaults.headers.common.Authorization = token ? `Token ${token}` : undefined;
}

/** Returns the address and headers with which a native loader can fetch `path`. */
export function getRemoteSource(path: string): RemoteSource {
  return {
    uri: apiClient.getUri({ url: path }),
    headers: { Authorization: String(apiClient.defaults.headers.common.Authorization) },
  };
}

export function getSocketUrl(path: string): string {
  return apiClient.getUri({ url: path }).replace(/^http/, 'ws');
}

export async function getJson<Result>(path: string, params?: object): Promise<Result> {
  return (await apiClient.get<Result>(path, { params })).data;
}

export async function postJson<Result>(
  path: string,
  body?: object,
  signal?: AbortSignal,
): Promise<Result> {
  return (await apiClient.post<Result>(path, body, { signal })).data;
}

/** The API answers a deletion with 204, so any other 2xx status did not come from it. */
export async function deleteRecord(path: string, signal?: AbortSignal): Promise<void> {
  const { status } = await apiClient.delete(path, { signal });
  if (status !== 204) throw new ApiError('offline');
}

/** React Native on Android reports a timeout as a network error whose response text is "timeout". */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === 'ECONNABORTED' || request?.responseText === 'timeout';
}

function classifyError(error: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (!error.response) return new ApiError(isTimeout(error) ? 'server' : 'offline');
  const { status, data, headers } = error.response;
  const details = Array.isArray(data?.errors) ? data.errors : undefined;
  // 511 Network Authentication Required is a captive portal's status.
  if (status >= 500 && status !== 511) return new ApiError('server', details);
  if (status === 429)
    return new ApiError('rateLimited', details, Number(headers['retry-after']) * 1000 || null);
  // A reverse proxy sends 413 with its own body.
  if (status === 413 && !details) {
    return new ApiError('rejected', [
      { code: 'body_too_large', message: 'This is too large for the server.', field: null },
    ]);
  }
  if (!details) return new ApiError('offline');
  return new ApiError(status === 401 ? 'unauthorized' : 'rejected', details);
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  const isFromApi =
    response.status === 204 || (typeof response.data === 'object' && response.data !== null);
  reachabilityEvents.emit(isFromApi);
  if (!isFromApi) throw new ApiError('offline');
  return response;
}

function handleFailure(error: unknown): never {
  if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
  const apiError = classifyError(error);
  reachabilityEvents.emit(apiError.kind !== 'offline');
  const usedCurrentToken =
    error.config?.headers.Authorization === apiClient.defaults.headers.common.Authorization;
  if (apiError.kind === 'unauthorized' && usedCurrentToken) tokenRejectionEvents.emit();
  throw apiError;
}

apiClient.interceptors.response.use(handleResponse, handleFailure);
