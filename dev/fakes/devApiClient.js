import { createApiClient } from '@thyme-left/client/src/services/apiClient';
import { create } from 'axios';
import { createFakeStore } from './createFakeStore';

/** The real API client, whose requests fail while the fake network is offline. inboxStore holds the emailed codes. */
export function createDevApiClient({ apiUrl, tokenStore, networkMonitor }) {
  const inboxStore = createFakeStore('inbox', { messages: [] });
  const httpClient = create();

  httpClient.interceptors.request.use((config) => {
    if (!networkMonitor.store.getState().isOnline) {
      throw new Error('the fake network is offline');
    }
    return config;
  });

  httpClient.interceptors.response.use(async (response) => {
    if (response.config.url === '/auth/code') {
      inboxStore.setState((await httpClient.get(`${apiUrl}/dev/inbox`)).data);
    }
    return response;
  });

  return { ...createApiClient({ apiUrl, tokenStore, httpClient }), inboxStore };
}
