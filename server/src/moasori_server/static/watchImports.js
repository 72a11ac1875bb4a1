import { sendRequest } from './api.js';
import { renderImports } from './renderImports.js';

const RECONNECT_DELAY_MS = 2000;

/** Keeps the list of imports current until `signal` aborts. */
export function watchImports({ signal, onSignedOut }) {
  const notice = document.getElementById('connection-notice');
  const url = new URL('api/imports/live', location.href);
  url.protocol = url.protocol.replace('http', 'ws');
  let socket;

  async function reconnect() {
    if (signal.aborted) return;
    // A browser hides why a handshake failed. This request tells, and refreshes the list too.
    try {
      renderImports((await sendRequest('imports')).imports);
    } catch (error) {
      if (error.status === 401) {
        onSignedOut();
        return;
      }
    }
    notice.textContent = 'Live updates are interrupted. Reconnecting…';
    setTimeout(connect, RECONNECT_DELAY_MS);
  }

  function connect() {
    if (signal.aborted) return;
    socket = new WebSocket(url);
    socket.onclose = reconnect;
    socket.onmessage = ({ data }) => {
      notice.textContent = '';
      renderImports(JSON.parse(data).imports);
    };
  }

  signal.addEventListener('abort', () => socket.close());
  connect();
}
