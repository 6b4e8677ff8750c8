import { getServerUrl, REQUEST_TIMEOUT_MS } from '../../../api/client';
import type { LiveEvent } from '../../../api/generated';
import { computeBackoffDelay } from '../../utils/backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
/** The server sends a heartbeat after 20 idle seconds. */
const IDLE_TIMEOUT_MS = 45_000;

type Options = { token: string; onEvent: (event: LiveEvent) => void; onUnauthorized: () => void };

/** Keeps a WebSocket to the server open. Returns the function that closes it for good. */
export function subscribeToLiveEvents({ token, onEvent, onUnauthorized }: Options): () => void {
  let socket: WebSocket;
  let timeoutId: ReturnType<typeof setTimeout>;
  let retryCount = 0;

  function openSocket(): void {
    socket = new WebSocket(getServerUrl('/live').replace(/^http/, 'ws'));
    timeoutId = setTimeout(scheduleReconnection, REQUEST_TIMEOUT_MS);
    // URLs are written to access logs, so the token is sent in a message.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
      retryCount = 0;
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        closeSocket();
        onUnauthorized();
      } else {
        scheduleReconnection();
      }
    };
  }

  function closeSocket(): void {
    clearTimeout(timeoutId);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnection(): void {
    closeSocket();
    timeoutId = setTimeout(openSocket, computeBackoffDelay(retryCount));
    retryCount += 1;
  }

  openSocket();
  return closeSocket;
}
