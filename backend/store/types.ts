import type {Banner, MoreGame} from '@/domain/promotions';

export interface PreviewKey {
  layoutHash: string;
  contentHash: string;
}

/** Limits on all stored previews together. */
interface PreviewCapacity {
  maxBytes: number;
  maxCount: number;
}

/** Every method rejects with a StoreUnavailableError while the storage cannot be used. */
export interface Store {
  /** Stores `png` as the newest preview, then evicts the oldest others that exceed `capacity`. */
  savePreview(
    key: PreviewKey,
    png: Buffer,
    capacity: PreviewCapacity,
  ): Promise<void>;
  findPreview(key: PreviewKey): Promise<Buffer | null>;
  listGames(): Promise<MoreGame[]>;
  findBanner(): Promise<Banner | null>;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export class StoreUnavailableError extends Error {}
