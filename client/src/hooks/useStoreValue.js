import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** selector must return a stored value or a primitive. Derive new arrays and objects in useMemo. */
export function useStoreValue(storeName, selector) {
  return useStore(useRuntime().stores[storeName], selector);
}

export function useProfile(selector = (profile) => profile) {
  return useStoreValue('profile', (state) => selector(state.profile));
}

export function useDeviceValue(key) {
  return useStoreValue('device', (state) => state[key] ?? null);
}

export function useToday() {
  return useStoreValue('clock', (state) => state.today);
}

export function useIsOnline() {
  return useStoreValue('network', (state) => state.isOnline);
}
