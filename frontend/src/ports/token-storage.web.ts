// Keeps tokens in the browser. The app and the console share an origin, so each has a key of its own.
import type { StateStorage } from 'zustand/middleware';

const toKey = (name: string): string => `${window.location.pathname.split('/')[1]}.${name}`;

export const tokenStorage: StateStorage = {
  getItem: (name) => localStorage.getItem(toKey(name)),
  setItem: (name, value) => localStorage.setItem(toKey(name), value),
  removeItem: (name) => localStorage.removeItem(toKey(name)),
};
