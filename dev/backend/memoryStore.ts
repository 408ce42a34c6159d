import type {Banner, MoreGame} from '@/domain/promotions';
import type {PreviewKey, Store} from '../../backend/store/types';

export interface Promotions {
  games: MoreGame[];
  banner: Banner | null;
}

function serializeKey({layoutHash, contentHash}: PreviewKey): string {
  return `${layoutHash}/${contentHash}`;
}

/** An in-memory replacement for the PostgreSQL store. */
export function createMemoryStore({games, banner}: Promotions): Store {
  // Iterates from the oldest upload to the newest.
  const previews = new Map<string, Buffer>();
  let totalBytes = 0;

  function deletePreview(id: string) {
    totalBytes -= previews.get(id)?.length ?? 0;
    previews.delete(id);
  }

  return {
    async savePreview(key, png, {maxBytes, maxCount}) {
      deletePreview(serializeKey(key));
      for (const oldestId of previews.keys()) {
        if (totalBytes + png.length <= maxBytes && previews.size < maxCount) {
          break;
        }
        deletePreview(oldestId);
      }
      previews.set(serializeKey(key), png);
      totalBytes += png.length;
    },
    findPreview: async key => previews.get(serializeKey(key)) ?? null,
    listGames: async () => games,
    findBanner: async () => banner,
    checkHealth: async () => {},
    close: async () => {},
  };
}
