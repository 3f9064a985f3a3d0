// Distinct from the ports of `npm run dev`, so that tests can run beside it.
export const PREVIEW_PORT = 8190;
export const API_PORT = 4190;
export const SMTP_PORT = 2190;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
