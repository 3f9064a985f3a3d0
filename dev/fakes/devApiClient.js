import { createApiClient } from '@thyme-left/client/src/services/apiClient';

export function createDevApiClient({ apiUrl }) {
  return createApiClient({ apiUrl });
}
