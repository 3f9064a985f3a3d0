import { createFakeStore } from './createFakeStore';

/** Grants a permission at its first request. As on a phone, a denied one stays denied until setStatus changes it. */
export function createFakePermissions({ storage }) {
  const store = createFakeStore(
    'permissions',
    { camera: 'undetermined', notifications: 'undetermined', openSettingsCount: 0 },
    storage,
  );

  function setStatus(name, status) {
    store.setState({ [name]: status });
  }

  async function getStatus(name) {
    return store.getState()[name];
  }

  async function request(name) {
    if (store.getState()[name] === 'undetermined') {
      setStatus(name, 'granted');
    }
    return getStatus(name);
  }

  async function openSettings() {
    store.setState((state) => ({ openSettingsCount: state.openSettingsCount + 1 }));
  }

  return { getStatus, request, openSettings, setStatus, store };
}
