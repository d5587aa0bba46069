import {
  buildErrorResponse,
  buildResponse,
  installFakeNetwork,
  NETWORK_FAILURE,
  NO_RESPONSE,
} from '../../support/fakeNetwork';

// In each direction, so that a command can run before or after the server handles a request.
const LATENCY_MS = 100;
// Longer than the request timeout plus the first retry delay.
const LATE_REQUEST_DELAY_MS = 25_000;

/** Each fault returns what the phone receives. `handleRequest` delivers the request to the server. */
export const FAULTS = {
  none: (handleRequest) => handleRequest(),
  connectionFailure: () => NETWORK_FAILURE,
  serverError: () => buildResponse(500, ''),
  timeout: () => NO_RESPONSE,
  captivePortal: () => buildResponse(200, '<html>Log in</html>'),
  unauthorized: () => buildErrorResponse(401, 'Your session has ended.'),
  rateLimit: () => buildResponse(429, '', { 'retry-after': '20' }),
  lostResponse(handleRequest) {
    handleRequest();
    return NETWORK_FAILURE;
  },
  gatewayErrorAfterCommit(handleRequest) {
    handleRequest();
    return buildResponse(504, '<html>Gateway Timeout</html>');
  },
  timeoutAfterCommit(handleRequest) {
    handleRequest();
    return NO_RESPONSE;
  },
  commitAfterTimeout(handleRequest) {
    setTimeout(handleRequest, LATE_REQUEST_DELAY_MS);
    return NO_RESPONSE;
  },
};

export class FaultyNetwork {
  isOffline = false;
  /** Names of FAULTS. Each request consumes the first. */
  pendingFaults = [];
  /** A permanent response by record or file id, for each request that creates that id. */
  permanentFailures = new Map();

  constructor(server) {
    const routes = Object.entries(server.routes).map(([route, handler]) => [
      route,
      (request) => this.transmitRequest(request, handler),
    ]);
    installFakeNetwork(Object.fromEntries(routes));
  }

  async transmitRequest(request, handler) {
    if (this.isOffline) return NETWORK_FAILURE;
    await waitForLatency();
    const fault = this.pendingFaults.shift() ?? 'none';
    const response = FAULTS[fault](
      () => this.permanentFailures.get(request.body?.id) ?? handler(request),
    );
    await waitForLatency();
    return this.isOffline ? NETWORK_FAILURE : response;
  }
}

function waitForLatency() {
  return new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
}
