import type {KeyValueStorage} from '@/services/types';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(key, value),
    ),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};
