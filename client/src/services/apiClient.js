import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** code is the backend's error code, 'unreachable' when it did not answer, or 'not_configured' without an apiUrl. */
export class ApiRequestError extends Error {
  constructor({ code, message, ...details }, status = null) {
    super(message);
    this.name = 'ApiRequestError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/**
 * Each method resolves to the response body. Its options are those of axios, and isAnonymous omits the token.
 * subscribe reports each failure of a request that was not anonymous, unless the token was replaced meanwhile.
 */
export function createApiClient({ apiUrl, tokenStore, httpClient = create() }) {
  const listeners = new Set();

  async function sendRequest({ isAnonymous = false, ...config }) {
    if (!apiUrl) {
      throw new ApiRequestError({ code: 'not_configured', message: 'EXPO_PUBLIC_API_URL is not set' });
    }
    const token = isAnonymous ? null : await tokenStore.getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      const response = await httpClient.request({
        baseURL: apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        // A captive portal answers with status 200 and HTML, which must fail.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
        headers,
        ...config,
      });
      return response.data;
    } catch (cause) {
      const error = toRequestError(cause);
      if (!isAnonymous && token === (await tokenStore.getToken())) {
        listeners.forEach((listener) => listener(error));
      }
      throw error;
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    get: (url, options) => sendRequest({ method: 'GET', url, ...options }),
    post: (url, data = {}, options) => sendRequest({ method: 'POST', url, data, ...options }),
    put: (url, data, options) => sendRequest({ method: 'PUT', url, data, ...options }),
    delete: (url, options) => sendRequest({ method: 'DELETE', url, ...options }),
    subscribe,
  };
}

function toRequestError({ message, response }) {
  const serverError = response?.data?.error;
  return new ApiRequestError(serverError?.code ? serverError : { code: 'unreachable', message }, response?.status);
}
