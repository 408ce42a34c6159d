import type {KeyValueStorage} from '@/services/types';

/** Storage for tests and benchmarks. It reads and changes `entries` in place. */
export function createMemoryStorage(
  entries: Record<string, string> = {},
): KeyValueStorage {
  return {
    getAllKeys: async () => Object.keys(entries),
    getItem: async key => entries[key] ?? null,
    async setMany(newEntries) {
      Object.assign(entries, newEntries);
    },
    removeMany: async keys => keys.forEach(key => delete entries[key]),
  };
}
