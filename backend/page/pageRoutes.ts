import path from 'node:path';
import express, {Router} from 'express';
import {LRUCache} from 'lru-cache';
import {decodeShareCode} from '@/domain/share/shareCode';
import {extractShareCode, getPageLink} from '@/domain/share/shareLink';
import {resolveLanguage, type Language} from '@/i18n/languages';
import type {Settings} from '../config';
import {getPreviewPath} from '../previews/previewRoutes';
import {getPublicUrl} from '../publicUrl';
import {renderErrorPage, renderLayoutPage} from './renderPage';

const ASSET_DIRECTORIES = ['assets', '../../src/assets/fonts'];
const PAGE_CACHE_BYTES = 4_000_000;

interface Page {
  status: number;
  html: Buffer;
}

/** The link page. It is drawn from the link alone, with no database. */
export function createPageRoutes(
  settings: Settings,
  getAppLink: (code: string) => string,
): Router {
  const router = Router();
  // A group chat opens one link many times, and each rendering simulates the shot.
  const pageCache = new LRUCache<string, Page>({
    maxSize: PAGE_CACHE_BYTES,
    sizeCalculation: ({html}, key) => html.length + key.length,
  });

  function renderPage(
    language: Language,
    publicUrl: string,
    code: string,
  ): Page {
    const share = decodeShareCode(code);
    if ('error' in share) {
      return {
        status: 400,
        html: Buffer.from(renderErrorPage(language, share.error)),
      };
    }
    const {layoutHash, contentHash} = share;
    const html = renderLayoutPage(language, share, {
      pageUrl: getPageLink(publicUrl, code),
      appUrl: getAppLink(code),
      previewUrl:
        contentHash && publicUrl + getPreviewPath({layoutHash, contentHash}),
    });
    return {status: 200, html: Buffer.from(html)};
  }

  // No route parameter: Express would refuse a link to which a messenger has appended a bare `%`.
  router.get(/^\/pages(?:\/|$)/, (request, response) => {
    const language = resolveLanguage(request.acceptsLanguages());
    const publicUrl = getPublicUrl(request, settings);
    const code = extractShareCode(request.path);
    const cacheKey = `${language} ${code} ${publicUrl}`;
    const page =
      pageCache.get(cacheKey) ?? renderPage(language, publicUrl, code);
    pageCache.set(cacheKey, page);
    response.vary('Accept-Language').set('Content-Language', language);
    response.status(page.status).type('html').send(page.html);
  });

  router.use(
    '/assets',
    ASSET_DIRECTORIES.map(directory =>
      express.static(path.join(__dirname, directory), {maxAge: '1d'}),
    ),
  );
  return router;
}
