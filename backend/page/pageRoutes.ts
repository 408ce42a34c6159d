import path from 'node:path';
import express, {Router} from 'express';
import {decodeShareCode} from '@/domain/share/shareCode';
import {extractShareCode, getPageLink} from '@/domain/share/shareLink';
import {resolveLanguage} from '@/i18n/languages';
import type {Settings} from '../config/config';
import {getPreviewPath} from '../previews/previewRoutes';
import {getPublicUrl} from '../config/publicUrl';
import {renderErrorPage, renderLayoutPage} from './renderPage';

const ASSET_DIRECTORIES = ['assets', '../../src/assets/fonts'];

/** The link page. It is rendered from the link alone, with no database. */
export function createPageRoutes(
  settings: Settings,
  getAppLink: (code: string) => string,
): Router {
  const router = Router();

  // No route parameter: Express would reject a link to which a messenger has appended a bare `%`.
  router.get(/^\/pages(?:\/|$)/, (request, response) => {
    const publicUrl = getPublicUrl(request, settings);
    const code = extractShareCode(request.path);
    const share = decodeShareCode(code);
    const senderLanguage = 'error' in share ? '' : share.language;
    const language = resolveLanguage([
      ...request.acceptsLanguages(),
      senderLanguage,
    ]);
    response.vary('Accept-Language').set('Content-Language', language);
    if ('error' in share) {
      response
        .status(400)
        .send(renderErrorPage(language, share.error, settings));
      return;
    }
    const {layoutHash, contentHash} = share;
    response.send(
      renderLayoutPage(language, share, {
        pageUrl: getPageLink(publicUrl, code),
        appUrl: getAppLink(code),
        previewUrl:
          contentHash && publicUrl + getPreviewPath({layoutHash, contentHash}),
        storeUrls: settings,
      }),
    );
  });

  router.use(
    '/assets',
    ASSET_DIRECTORIES.map(directory =>
      express.static(path.join(__dirname, directory), {maxAge: '1d'}),
    ),
  );
  return router;
}
