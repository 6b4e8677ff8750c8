import { act } from '@testing-library/react-native';

/** Stands in for the global WebSocket. The `receive` methods act as the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn(() => this.onclose?.({ code: 1000 }));

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  async receiveOpen() {
    await act(async () => this.onopen?.());
  }

  async receiveMessage(message: object) {
    await act(async () => this.onmessage?.({ data: JSON.stringify(message) }));
  }

  async receiveClose(code: number) {
    await act(async () => this.onclose?.({ code }));
  }
}

export function installFakeWebSocket() {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}
