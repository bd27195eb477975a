import {
  CHECKOUT_RETURN_PATH,
  getInvitePath,
  getItemPath,
  getSharedTagPath,
  LIBRARY_PATH,
  SIGN_IN_PATH,
  UPGRADE_PATH,
} from '@save-search/contract';
import type { App } from '../../http/types.ts';
import type { Settings } from '../../services.ts';

/** The paths that open the app. Public pages stay in the browser. */
export const APP_PATHS = [
  SIGN_IN_PATH,
  getInvitePath('*'),
  CHECKOUT_RETURN_PATH,
  LIBRARY_PATH,
  getItemPath('*'),
  getSharedTagPath('*'),
  UPGRADE_PATH,
];

/** Serves the files with which iOS and Android verify that this origin's links may open the app. */
export function registerAppLinkRoutes(app: App, settings: Settings): void {
  const options = { config: { isPublic: true }, schema: { hide: true } };
  if (settings.iosAppId) {
    app.get('/.well-known/apple-app-site-association', options, async () => ({
      applinks: { details: [{ appIDs: [settings.iosAppId], components: APP_PATHS.map((path) => ({ '/': path })) }] },
    }));
  }
  if (settings.androidPackageName) {
    app.get('/.well-known/assetlinks.json', options, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: settings.androidPackageName,
          sha256_cert_fingerprints: settings.androidCertificateFingerprints,
        },
      },
    ]);
  }
}
