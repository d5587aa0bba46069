import { AxiosError, CanceledError } from 'axios';

import { apiClient, setApiUrl } from '../../src/services/apiClient';

class HttpResponse {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers });
  }
}

export const NETWORK_FAILURE = Symbol('network failure');
export const NO_RESPONSE = Symbol('no response');

export function buildResponse(status, data, headers) {
  return new HttpResponse(status, data, headers);
}

export function buildErrorResponse(status, message, { code = 'invalid', field = null } = {}) {
  return buildResponse(status, { errors: [{ code, message, field }] });
}

export function buildPage(results, next = null) {
  return { results, next };
}

/**
 * Replaces the transport under the app's axios instance. `routes` maps "METHOD /path", in which
 * `*` matches one segment, to a JSON body, a response, a symbol above, or a function of the request.
 */
export function installFakeNetwork(routes) {
  const network = {
    routes,
    isOffline: false,
    requests: [],
    getRequests: (pattern) => network.requests.filter(({ route }) => matchesRoute(pattern, route)),
  };

  setApiUrl('https://api.plenum.test');
  apiClient.defaults.adapter = async (config) => {
    const result = network.isOffline ? NETWORK_FAILURE : await handleRequest(network, config);
    if (result === NETWORK_FAILURE)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (result === NO_RESPONSE) return waitForTimeout(config);
    const response = {
      ...(result instanceof HttpResponse ? result : buildResponse(200, result)),
      config,
    };
    if (response.status >= 400)
      throw new AxiosError(`Status ${response.status}`, undefined, config, null, response);
    return response;
  };
  return network;
}

function matchesRoute(pattern, route) {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}

function handleRequest(network, config) {
  const request = {
    route: `${config.method.toUpperCase()} ${config.url}`,
    pathSegments: config.url.split('/').slice(1),
    params: config.params ?? {},
    body:
      config.data instanceof FormData
        ? Object.fromEntries(config.data.entries())
        : config.data && JSON.parse(config.data),
    authorization: config.headers.Authorization,
    reportProgress: config.onUploadProgress,
  };
  network.requests.push(request);
  const pattern =
    request.route in network.routes
      ? request.route
      : Object.keys(network.routes).find((key) => matchesRoute(key, request.route));
  const handler =
    network.routes[pattern] ?? buildErrorResponse(404, `No fake route for ${request.route}`);
  return typeof handler === 'function' ? handler(request) : handler;
}

function waitForTimeout(config) {
  return new Promise((_resolve, reject) => {
    config.signal?.addEventListener('abort', () => reject(new CanceledError()));
    if (config.timeout)
      setTimeout(
        () => reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)),
        config.timeout,
      );
  });
}

/** Lets the next request to `route` take effect, but replaces its response with a 504. */
export function loseNextResponse(network, route) {
  const handleRequest = network.routes[route];
  network.routes[route] = (request) => {
    network.routes[route] = handleRequest;
    handleRequest(request);
    return buildResponse(504, '');
  };
}

/** Returns the query parameters of the latest request to `path`. */
export function getLastParams(network, path) {
  return network.getRequests(`GET ${path}`).at(-1).params;
}
