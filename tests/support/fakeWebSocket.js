/** Replaces the global WebSocket. It stays connecting until a test plays the server's part. */
export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    this.createdAtMs = Date.now();
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  acceptConnection() {
    this.onopen?.();
    this.onmessage?.({ data: JSON.stringify({ type: 'ready' }) });
  }

  deliverEvent(topic) {
    this.onmessage?.({ data: JSON.stringify({ type: 'event', topic, id: null }) });
  }
}

export function installFakeWebSocket() {
  FakeWebSocket.instances = [];
  global.WebSocket = FakeWebSocket;
}

export function getLatestSocket() {
  return FakeWebSocket.instances.at(-1);
}
