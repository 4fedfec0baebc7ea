/** Replaces the global WebSocket. It connects to nothing; a test plays the server's part through its methods. */
export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  receiveMessage(type, tags = []) {
    this.onmessage?.({ data: JSON.stringify({ type, tags }) });
  }
}
