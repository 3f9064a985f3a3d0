import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { createFocusedStore } from '../store/createFocusedStore';
import { useRuntime } from './useRuntime';

/**
 * selector must return a stored value or a primitive. Derive new arrays and objects in useMemo.
 * A covered screen keeps its last value until it regains the focus, so a commit renders only the visible screen.
 */
export function useStoreValue(storeName, selector) {
  const sourceStore = useRuntime().stores[storeName];
  const navigation = useContext(NavigationContext);
  const store = useMemo(
    () => (navigation ? createFocusedStore(sourceStore, navigation) : sourceStore),
    [sourceStore, navigation],
  );
  return useStore(store, selector);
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
