import {Router} from 'express';
import type {Settings} from './config/config';

/** The association files that let Android and iOS open link pages in the app. Each is served once configured. */
export function createAppLinkRoutes({
  ANDROID_PACKAGE_NAME,
  ANDROID_CERT_FINGERPRINTS,
  IOS_APP_IDS,
}: Settings): Router {
  const router = Router();
  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.map(fingerprint =>
          fingerprint.toUpperCase(),
        ),
      },
    };
    router.get('/.well-known/assetlinks.json', (_, response) => {
      response.json([statement]);
    });
  }
  if (IOS_APP_IDS.length > 0) {
    const details = [{appIDs: IOS_APP_IDS, components: [{'/': '/pages/*'}]}];
    router.get('/.well-known/apple-app-site-association', (_, response) => {
      response.json({applinks: {details}});
    });
  }
  return router;
}
