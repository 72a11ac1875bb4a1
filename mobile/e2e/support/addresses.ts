export const HOST = '127.0.0.1';

/** Both differ from the ports of `npm run dev`, so that the two can run side by side. */
export const PREVIEW_PORT = 18081;
export const API_PORT = 18000;

export const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}`;
export const API_URL = `http://${HOST}:${API_PORT}`;
