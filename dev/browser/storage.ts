import type {KeyValueStorage} from '@/services/types';

function removeItems(keys: string[]) {
  keys.forEach(key => localStorage.removeItem(key));
}

function setItems(entries: [key: string, value: string | null][]) {
  for (const [key, value] of entries) {
    if (value !== null) {
      localStorage.setItem(key, value);
    }
  }
}

export const browserStorage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  // localStorage has no transactions, so a write that exceeds its quota is rolled back here.
  async setMany(entries) {
    const previousEntries: [string, string | null][] = [];
    try {
      for (const [key, value] of Object.entries(entries)) {
        const previousValue: string | null = localStorage[key] ?? null;
        localStorage.setItem(key, value);
        previousEntries.push([key, previousValue]);
      }
    } catch (error) {
      removeItems(previousEntries.map(([key]) => key));
      setItems(previousEntries);
      throw error;
    }
  },
  removeMany: async keys => removeItems(keys),
};
