import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useActions() {
  return useRuntime().actions;
}

export function useServices() {
  return useRuntime().services;
}
