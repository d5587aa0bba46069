import { getSocketUrl, REQUEST_TIMEOUT_MS } from '../services/apiClient';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// A connection that ends sooner does not reset the backoff.
const STABLE_CONNECTION_MS = 10_000;
const TOKEN_REJECTED_CODE = 4401;
const IDENTITY_CHANGED_CODE = 4409;

type ServerMessage = { type: 'ready' } | { type: 'event'; topic: string; id: string | null };

type Listeners = {
  /** Events since the previous connection were missed. */
  onReady(): void;
  onEvent(topic: string): void;
  /** The token was rejected, or the user's role or company changed. */
  onSessionChange(): void;
};

/** Keeps one authenticated connection to /live open between connect() and disconnect(). */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly token: string,
    private readonly listeners: Listeners,
  ) {}

  /** Replaces the current connection or the pending retry. */
  connect(): void {
    this.disconnect();
    const socket = new WebSocket(getSocketUrl('/live'));
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
    this.startTimer(REQUEST_TIMEOUT_MS, () => this.scheduleReconnect());
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'ready') {
      this.startTimer(STABLE_CONNECTION_MS, () => (this.failureCount = 0));
      this.listeners.onReady();
    } else if (message.type === 'event') {
      this.listeners.onEvent(message.topic);
    }
  }

  private handleClose(code: number | undefined): void {
    this.scheduleReconnect();
    if (code === TOKEN_REJECTED_CODE || code === IDENTITY_CHANGED_CODE)
      this.listeners.onSessionChange();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.startTimer(getReconnectDelayMs(this.failureCount), () => this.connect());
    this.failureCount += 1;
  }

  private startTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

/** Exponential, with jitter so that phones do not all reconnect at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
