const MESSAGES_BY_CODE = {
  LOGIN_BAD_CREDENTIALS: 'That email and password don’t match.',
  RESET_PASSWORD_BAD_TOKEN: 'This link has expired or has been used. Get a new one.',
};

const MESSAGES_BY_STATUS = {
  0: 'Couldn’t reach the server. Check your connection and try again.',
  401: 'You’ve been signed out. Reload the page to sign in again.',
  413: 'This is larger than the server accepts.',
  422: 'Check what you typed and try again.',
  429: 'Too many attempts. Wait 15 minutes and try again.',
  503: 'The database isn’t answering. Try again in a moment.',
};

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request, with a message for the operator. `status` is 0 without a response. */
class RequestError extends Error {
  constructor(status, message) {
    super(message ?? MESSAGES_BY_STATUS[status] ?? 'Something went wrong. Try again.');
    this.status = status;
  }
}

export async function sendRequest(path, options = {}) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(`api/${path}`, { ...options, signal }).catch(() => {
    throw new RequestError(0);
  });
  // 204 replies and a proxy's error pages are not JSON.
  const body = await response.json().catch(() => null);
  if (!response.ok) {
    throw new RequestError(response.status, MESSAGES_BY_CODE[body?.detail] ?? body?.detail?.reason);
  }
  return body;
}

export function postJson(path, body) {
  return sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Resolves to the signed-in operator, or to null. */
export async function findOperator() {
  try {
    return await sendRequest('me');
  } catch (error) {
    if (error.status === 401) return null;
    throw error;
  }
}

/** Resolves when the upload ends or `signal` aborts it. `fetch` reports no upload progress. */
export function uploadExport(file, { onProgress, signal }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', 'api/imports');
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(Math.floor((loaded / total) * 100));
    request.onabort = () => resolve();
    request.onerror = () => reject(new RequestError(0));
    request.onload = () => {
      const { status, response } = request;
      if (status === 202) resolve();
      else reject(new RequestError(status, [413, 422].includes(status) ? response?.detail : null));
    };
    signal.addEventListener('abort', () => request.abort());
    const body = new FormData();
    body.append('file', file);
    request.send(body);
  });
}
