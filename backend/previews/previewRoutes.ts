import {createHash} from 'node:crypto';
import express, {Router} from 'express';
import createHttpError from 'http-errors';
import {CONTENT_HASH_LENGTH} from '@/domain/share/shareCode';
import type {Settings} from '../config/config';
import {getPublicUrl} from '../config/publicUrl';
import type {PreviewKey, Store} from '../store/types';
import {MAX_PNG_BYTES, normalizePng} from './normalizePng';
import {createUploadLimiter} from './uploadLimiter';

export function getPreviewPath({layoutHash, contentHash}: PreviewKey): string {
  return `/previews/${layoutHash}/${contentHash}.png`;
}

function parseHash(name: keyof PreviewKey, value: unknown): string {
  if (typeof value !== 'string' || !/^[0-9a-f]{16,64}$/i.test(value)) {
    throw createHttpError(
      400,
      `${name} is ${JSON.stringify(value)}: expected 16 to 64 hexadecimal digits.`,
    );
  }
  return value.toLowerCase();
}

function getContentHash(png: Buffer): string {
  const digest = createHash('sha256').update(png).digest('hex');
  return digest.slice(0, CONTENT_HASH_LENGTH);
}

export function createPreviewRoutes(store: Store, settings: Settings): Router {
  const router = Router();
  const capacity = {
    maxBytes: settings.MAX_STORED_BYTES,
    maxCount: settings.MAX_STORED_PREVIEWS,
  };

  router.put(
    '/previews/:layoutHash',
    createUploadLimiter(settings.UPLOADS_PER_MINUTE),
    express.raw({type: 'image/png', limit: MAX_PNG_BYTES, inflate: false}),
    async (request, response) => {
      const layoutHash = parseHash('layoutHash', request.params.layoutHash);
      if (request.is('image/png') === false) {
        throw createHttpError(
          415,
          `Content-Type is ${request.get('Content-Type') ?? 'missing'}: expected image/png.`,
        );
      }
      if (!request.body?.length) {
        throw createHttpError(400, 'The body is empty: expected a PNG.');
      }
      const png = await normalizePng(request.body);
      const key = {layoutHash, contentHash: getContentHash(png)};
      await store.savePreview(key, png, capacity);
      response.json({
        url: getPublicUrl(request, settings) + getPreviewPath(key),
      });
    },
  );

  router.get(
    '/previews/:layoutHash/:contentHash.png',
    async ({params, path}, response) => {
      const png = await store.findPreview({
        layoutHash: parseHash('layoutHash', params.layoutHash),
        contentHash: parseHash('contentHash', params.contentHash),
      });
      if (!png) {
        throw createHttpError(404, `No preview is stored at ${path}.`);
      }
      response.set('Cache-Control', 'public, max-age=86400, immutable');
      response.type('png').send(png);
    },
  );

  return router;
}
