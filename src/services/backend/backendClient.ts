import {toByteArray} from 'base64-js';
import {z} from 'zod';
import {
  bannerSchema,
  moreGamesResponseSchema,
  type Banner,
  type MoreGame,
} from '@/domain/promotions';
import {CONTENT_HASH_LENGTH} from '@/domain/share/shareCode';

const REQUEST_TIMEOUT_MILLISECONDS = 8000;
const NO_CONTENT_STATUS = 204;

const PREVIEW_URL_PATTERN = new RegExp(
  `/([0-9a-f]{${CONTENT_HASH_LENGTH}})\\.png$`,
);

const uploadResponseSchema = z
  .object({url: z.string()})
  .transform(({url}) => url.match(PREVIEW_URL_PATTERN)?.[1])
  .pipe(z.string());

/** Each request rejects on an error status, a network error, a timeout or an invalid response body. */
export interface BackendClient {
  /** An origin, with no trailing slash. */
  baseUrl: string;
  /** Resolves to the content hash under which the picture is stored. */
  uploadPreview(layoutHash: string, pngBase64: string): Promise<string>;
  fetchMoreGames(): Promise<MoreGame[]>;
  /** Resolves to null when no banner is set. */
  fetchBanner(): Promise<Banner | null>;
}

export function createBackendClient(baseUrl: string): BackendClient {
  async function fetchJson<Body>(
    path: string,
    schema: z.ZodType<Body>,
    options?: RequestInit,
  ): Promise<Body> {
    // React Native has no AbortSignal.timeout.
    const controller = new AbortController();
    const timeout = setTimeout(
      () => controller.abort(),
      REQUEST_TIMEOUT_MILLISECONDS,
    );
    try {
      const response = await fetch(baseUrl + path, {
        ...options,
        signal: controller.signal,
      });
      if (!response.ok) {
        throw new Error(`${path} responded with status ${response.status}`);
      }
      return schema.parse(
        response.status === NO_CONTENT_STATUS ? null : await response.json(),
      );
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    baseUrl,
    uploadPreview: async (layoutHash, pngBase64) =>
      fetchJson(`/previews/${layoutHash}`, uploadResponseSchema, {
        method: 'PUT',
        headers: {'Content-Type': 'image/png'},
        body: new Uint8Array(toByteArray(pngBase64)),
      }),
    fetchMoreGames: () => fetchJson('/more-games', moreGamesResponseSchema),
    fetchBanner: () => fetchJson('/ads/banner', bannerSchema.nullable()),
  };
}
